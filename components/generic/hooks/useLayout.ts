import {useWindowDimensions} from 'react-native';
import {WIDE_LAYOUT_MIN_WIDTH} from '../../../stylesheets';

/** Below this window width per unit of text scale, two labels no longer fit side by side. */
const MIN_WIDTH_PER_FONT_SCALE = 280;

/** Separates a phone in landscape from every other window. */
const MIN_TALL_WINDOW_HEIGHT = 500;

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** True when the text is so large for the window that rows of labels must stack. */
export function useIsLargeText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_PER_FONT_SCALE;
}

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}

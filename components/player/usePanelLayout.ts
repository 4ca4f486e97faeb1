import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWideLayout} from '../generic';

type PanelLayout = {
  /** True from 700 pt, and on a narrower phone in landscape. */
  isBesidePlayer: boolean;
  width: number;
  /** True when a row's text and its badge do not fit side by side. */
  isNarrow: boolean;
};

const SIDE_PANEL_WIDTH_RATIO = 0.48;
const MAX_SIDE_PANEL_WIDTH_PT = 420;

/** Separates a regular phone at the default text size from a small one or from enlarged text. */
const MIN_WIDTH_PER_FONT_SCALE = 350;

/** Describes the content panel of a `PlayerScreen`. */
export function usePanelLayout(): PanelLayout {
  const window = useWindowDimensions();
  const {left, right} = useSafeAreaInsets();
  const isBesidePlayer = useIsWideLayout() || window.width > window.height;
  const contentWidth = window.width - left - right;
  const width = isBesidePlayer
    ? Math.min(
        contentWidth * SIDE_PANEL_WIDTH_RATIO,
        MAX_SIDE_PANEL_WIDTH_PT * Math.max(1, window.fontScale),
      )
    : contentWidth;
  return {
    isBesidePlayer,
    width,
    isNarrow: width / window.fontScale < MIN_WIDTH_PER_FONT_SCALE,
  };
}

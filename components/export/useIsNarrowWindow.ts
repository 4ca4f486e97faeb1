import {useWindowDimensions} from 'react-native';

/** Below this window width per unit of text scale, a format's name needs a line to itself. */
const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowWindow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

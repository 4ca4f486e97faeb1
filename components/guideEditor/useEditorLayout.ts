import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWideLayout} from '../generic';

type EditorLayout = {
  /** True when the steps are a grid beside the editor of the active step. */
  isStoryboard: boolean;
  /** The width of the list, or of the storyboard's left column. */
  listWidth: number;
  /** True when the list has no room for long labels. */
  isNarrow: boolean;
};

const GRID_WIDTH_RATIO = 0.525;

/** Separates a regular phone at the default text size from a small one or from enlarged text. */
const MIN_WIDTH_PER_FONT_SCALE = 380;

export function useEditorLayout(): EditorLayout {
  const {left, right} = useSafeAreaInsets();
  const {width, fontScale} = useWindowDimensions();
  const contentWidth = width - left - right;
  const isStoryboard = useIsWideLayout();
  const listWidth = isStoryboard
    ? Math.round(contentWidth * GRID_WIDTH_RATIO)
    : contentWidth;
  return {
    isStoryboard,
    listWidth,
    isNarrow: listWidth / fontScale < MIN_WIDTH_PER_FONT_SCALE,
  };
}

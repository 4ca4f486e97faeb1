import {useMemo} from 'react';
import type {Size} from '../../../models';
import {MAX_COLUMN_WIDTH, PAGE_PADDING} from '../../../stylesheets';
import {useIsShortWindow} from '../../generic';
import {CELL_GAP, type GridLayout} from '../reorder/gridGeometry';
import {useContentFontScale} from '../useContentFontScale';
import {useEditorLayout} from '../useEditorLayout';
import {getCardHeight} from './StepCard';
import {getTileHeight} from './StepTile';

/** Below this width at the default text size, a tile's title no longer reads in two lines. */
const MIN_TILE_WIDTH = 156;

/** A tile's image height per unit of tile width. */
const TALL_IMAGE_RATIO = 1.2;
const WIDE_IMAGE_RATIO = 0.6;

/** Returns one column of cards, or the storyboard's grid of tiles. */
export function useStepGridLayout(
  itemCount: number,
  videoSize: Size,
): GridLayout {
  const {isStoryboard, listWidth} = useEditorLayout();
  const fontScale = useContentFontScale();
  const imageRatio =
    useIsShortWindow() || videoSize.width > videoSize.height
      ? WIDE_IMAGE_RATIO
      : TALL_IMAGE_RATIO;

  return useMemo((): GridLayout => {
    if (!isStoryboard) {
      const cellWidth =
        Math.min(listWidth, MAX_COLUMN_WIDTH) - 2 * PAGE_PADDING;
      return {
        itemCount,
        columnCount: 1,
        cellWidth,
        cellHeight: Math.ceil(getCardHeight(fontScale)),
        marginLeft: (listWidth - cellWidth) / 2,
        handleCorner: 'top',
      };
    }
    const widthWithGap = listWidth - 2 * PAGE_PADDING + CELL_GAP;
    const columnCount = Math.max(
      Math.floor(widthWithGap / (MIN_TILE_WIDTH * fontScale + CELL_GAP)),
      1,
    );
    const cellWidth = widthWithGap / columnCount - CELL_GAP;
    return {
      itemCount,
      columnCount,
      cellWidth,
      // Enlarged text widens a tile; its image keeps the usual height.
      cellHeight: Math.ceil(
        getTileHeight((cellWidth / fontScale) * imageRatio, fontScale),
      ),
      marginLeft: PAGE_PADDING,
      handleCorner: 'bottom',
    };
  }, [fontScale, imageRatio, isStoryboard, itemCount, listWidth]);
}

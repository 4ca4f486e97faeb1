import type {Rect, Size} from '../../models';

/** One 32-bit word holds one row of a cell. */
export const CELL_SIZE_PX = 4;

/** The cell became slightly and evenly lighter or darker, as under a highlight. */
export const TINTED_CELL = 1;
/** At least one pixel changed clearly: a highlight, a step of a fade, or a coarse keyframe. */
export const REDRAWN_CELL = 2;
/** At least one pixel changed by more than any encoder noise, as at a new edge or glyph. */
export const REPLACED_CELL = 3;

/** One value for each square cell of a frame of `width` × `height` pixels. */
export type CellGrid = Size & {
  columnCount: number;
  rowCount: number;
  /** Row-major: 0 for an unchanged cell, otherwise one of the three levels above. */
  cells: Uint8Array;
  /** The indices of the non-zero `cells`, ascending. */
  changedIndices: number[];
};

/** Inclusive cell coordinates. */
export type CellBounds = {
  left: number;
  top: number;
  right: number;
  bottom: number;
};

export function toFrameRect(bounds: CellBounds, {width, height}: Size): Rect {
  const x = (bounds.left * CELL_SIZE_PX) / width;
  const y = (bounds.top * CELL_SIZE_PX) / height;
  return {
    x,
    y,
    w: Math.min(1, ((bounds.right + 1) * CELL_SIZE_PX) / width) - x,
    h: Math.min(1, ((bounds.bottom + 1) * CELL_SIZE_PX) / height) - y,
  };
}

import {clamp, range} from 'es-toolkit';
import type {MaskRegion, Rect} from '../../../models';
import {toPixelRect} from '../../../services/video/rects';
import type {Plane} from './planes';

const BLUR_CELL_COUNT = 3;

function getAverage({samples, width, pixelStride}: Plane, rect: Rect): number {
  let sum = 0;
  for (let y = rect.y; y < rect.y + rect.h; y++) {
    for (let x = rect.x; x < rect.x + rect.w; x++) {
      sum += samples[(y * width + x) * pixelStride];
    }
  }
  return sum / (rect.w * rect.h);
}

/** Returns one value per column: the cell averages, interpolated between the cell centres. */
function getBlurredRow(plane: Plane, rect: Rect): number[] {
  const cellCount = Math.min(BLUR_CELL_COUNT, rect.w);
  const getCellEdge = (cellIndex: number): number =>
    rect.x + Math.round((rect.w * cellIndex) / cellCount);
  const averages = range(cellCount).map(cellIndex => {
    const x = getCellEdge(cellIndex);
    return getAverage(plane, {...rect, x, w: getCellEdge(cellIndex + 1) - x});
  });
  return range(rect.w).map(column => {
    const position = clamp(
      ((column + 0.5) * cellCount) / rect.w - 0.5,
      0,
      cellCount - 1,
    );
    const left = averages[Math.floor(position)];
    const right = averages[Math.ceil(position)];
    return Math.round(left + (right - left) * (position % 1));
  });
}

function drawMask(plane: Plane, region: MaskRegion): void {
  const {samples, width, pixelStride, blackLevel} = plane;
  const rect = toPixelRect(region.rect, plane);
  if (rect.w === 0 || rect.h === 0) {
    return;
  }
  const row =
    region.style === 'blur'
      ? getBlurredRow(plane, rect)
      : range(rect.w).fill(blackLevel);
  for (let y = rect.y; y < rect.y + rect.h; y++) {
    for (let column = 0; column < rect.w; column++) {
      samples[(y * width + rect.x + column) * pixelStride] = row[column];
    }
  }
}

/** Draws `regions` in place, in order. Videos and still images both use it. */
export function drawMasks(planes: Plane[], regions: MaskRegion[]): void {
  for (const region of regions) {
    planes.forEach(plane => drawMask(plane, region));
  }
}

import {clamp, range, sum} from 'es-toolkit';
import type {Rect} from '../../../models';
import {toPixelRect} from '../../../services/video/rects';
import type {Plane} from './planes';

/** The source samples that form one output sample. No weights: it lies outside the source. */
type Kernel = {firstIndex: number; weights: number[]};

/** Returns triangle-filter kernels for one axis. Positions keep their fraction, so a slow pan does not jitter. */
function createKernels(
  cropStart: number,
  cropLength: number,
  sourceLength: number,
  outputLength: number,
): Kernel[] {
  const step = (cropLength * sourceLength) / outputLength;
  const radius = Math.max(1, step);
  return range(outputLength).map(outputIndex => {
    const center = cropStart * sourceLength + (outputIndex + 0.5) * step;
    if (center < 0 || center > sourceLength) {
      return {firstIndex: 0, weights: []};
    }
    const firstIndex = clamp(Math.round(center - radius), 0, sourceLength);
    const endIndex = clamp(Math.round(center + radius), 0, sourceLength);
    const weights = range(firstIndex, endIndex).map(
      index => radius - Math.abs(index + 0.5 - center),
    );
    const weightSum = sum(weights);
    return {firstIndex, weights: weights.map(weight => weight / weightSum)};
  });
}

function blendRows(
  {samples, width}: Plane,
  {firstIndex, weights}: Kernel,
  blendedRow: Float64Array,
): void {
  blendedRow.fill(0);
  for (let tap = 0; tap < weights.length; tap++) {
    const weight = weights[tap];
    const offset = (firstIndex + tap) * width;
    for (let x = 0; x < width; x++) {
      blendedRow[x] += samples[offset + x] * weight;
    }
  }
}

function resampleRow(
  sourceRow: Float64Array,
  kernels: Kernel[],
  outputRow: Uint8Array,
): void {
  for (let x = 0; x < kernels.length; x++) {
    const {firstIndex, weights} = kernels[x];
    // The store truncates, so starting at 0.5 rounds.
    let value = 0.5;
    for (let tap = 0; tap < weights.length; tap++) {
      value += sourceRow[firstIndex + tap] * weights[tap];
    }
    if (weights.length > 0) {
      outputRow[x] = value;
    }
  }
}

/**
 * Scales `cropRect` of `source` into `targetRect` of `canvas`. Where the crop extends
 * past the source, the canvas is unchanged. Both planes must have `pixelStride` 1.
 */
export function drawLayer(
  source: Plane,
  cropRect: Rect,
  canvas: Plane,
  targetRect: Rect,
): void {
  const target = toPixelRect(targetRect, canvas);
  const columnKernels = createKernels(
    cropRect.x,
    cropRect.w,
    source.width,
    target.w,
  );
  const rowKernels = createKernels(
    cropRect.y,
    cropRect.h,
    source.height,
    target.h,
  );
  const blendedRow = new Float64Array(source.width);
  rowKernels.forEach((rowKernel, rowIndex) => {
    if (rowKernel.weights.length > 0) {
      const offset = (target.y + rowIndex) * canvas.width + target.x;
      blendRows(source, rowKernel, blendedRow);
      resampleRow(blendedRow, columnKernels, canvas.samples.subarray(offset));
    }
  });
}

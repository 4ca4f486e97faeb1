import type {Size} from '../../../models';

/** One colour component of a frame. Sample (x, y) is `samples[(y * width + x) * pixelStride]`. */
export type Plane = Size & {
  samples: Uint8Array;
  pixelStride: number;
  /** The value of this component in a black pixel. */
  blackLevel: number;
};

/** Splits an `rgb24` frame. The planes share the frame's memory. */
export function getRgbPlanes(
  frame: Uint8Array,
  {width, height}: Size,
): Plane[] {
  return [0, 1, 2].map(offset => ({
    samples: frame.subarray(offset),
    width,
    height,
    pixelStride: 3,
    blackLevel: 0,
  }));
}

function getChromaSize({width, height}: Size): Size {
  return {width: Math.ceil(width / 2), height: Math.ceil(height / 2)};
}

export function getYuvSizeBytes(size: Size): number {
  const chromaSize = getChromaSize(size);
  return size.width * size.height + 2 * chromaSize.width * chromaSize.height;
}

/** Splits a limited-range `yuv420p` frame. The planes share the frame's memory. */
export function getYuvPlanes(frame: Uint8Array, size: Size): Plane[] {
  const chromaSize = getChromaSize(size);
  let offset = 0;
  return [size, chromaSize, chromaSize].map(({width, height}, planeIndex) => {
    const samples = frame.subarray(offset, offset + width * height);
    offset += samples.length;
    const blackLevel = planeIndex === 0 ? 16 : 128;
    return {samples, width, height, pixelStride: 1, blackLevel};
  });
}

/** Converts `#RRGGBB` to limited-range BT.709. */
export function convertColorToYuv(color: string): number[] {
  const [red, green, blue] = [1, 3, 5].map(
    index => parseInt(color.slice(index, index + 2), 16) / 255,
  );
  const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  return [
    16 + 219 * luma,
    128 + (224 * (blue - luma)) / 1.8556,
    128 + (224 * (red - luma)) / 1.5748,
  ].map(Math.round);
}

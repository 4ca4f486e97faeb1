import type {CropKeyframe, Rect} from '../../models';

/** Returns the crop at `timeMs`, as every renderer computes it. */
export function interpolateCrop(
  keyframes: CropKeyframe[],
  timeMs: number,
): Rect {
  const nextIndex = keyframes.findIndex(({atMs}) => atMs > timeMs);
  if (nextIndex === -1) {
    return keyframes[keyframes.length - 1].rect;
  }
  if (nextIndex === 0) {
    return keyframes[0].rect;
  }
  const previous = keyframes[nextIndex - 1];
  const next = keyframes[nextIndex];
  const fraction = (timeMs - previous.atMs) / (next.atMs - previous.atMs);
  const interpolateField = (field: keyof Rect): number =>
    previous.rect[field] + (next.rect[field] - previous.rect[field]) * fraction;
  return {
    x: interpolateField('x'),
    y: interpolateField('y'),
    w: interpolateField('w'),
    h: interpolateField('h'),
  };
}

import type {
  OrientationChange,
  Rect,
  RotationDegrees,
  Size,
} from '../../models';

/** `orientationChanges` must be sorted by `atMs`. */
export function getRotationAt(
  orientationChanges: OrientationChange[],
  timeMs: number,
): RotationDegrees {
  return (
    orientationChanges.filter(({atMs}) => atMs <= timeMs).at(-1)
      ?.rotationDegrees ?? 0
  );
}

export function invertRotation(
  rotationDegrees: RotationDegrees,
): RotationDegrees {
  return ((360 - rotationDegrees) % 360) as RotationDegrees;
}

/** Returns where the normalized `rect` lies after its frame is rotated clockwise. */
export function rotateRect(rect: Rect, rotationDegrees: RotationDegrees): Rect {
  const {x, y, w, h} = rect;
  switch (rotationDegrees) {
    case 0:
      return rect;
    case 90:
      return {x: 1 - y - h, y: x, w: h, h: w};
    case 180:
      return {x: 1 - x - w, y: 1 - y - h, w, h};
    case 270:
      return {x: y, y: 1 - x - w, w: h, h: w};
  }
}

export function rotateSize(
  {width, height}: Size,
  rotationDegrees: RotationDegrees,
): Size {
  return rotationDegrees % 180 === 0
    ? {width, height}
    : {width: height, height: width};
}

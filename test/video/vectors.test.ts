import {
  getFrameIndex,
  getFrameIndexRange,
  getFrameTimeMs,
} from '../../services/video/clock';
import {interpolateCrop} from '../../services/video/interpolateCrop';
import {
  mapFromRegion,
  scaleToLongSide,
  toPixelRect,
} from '../../services/video/rects';
import {rotateRect} from '../../services/video/rotation';
import {containsTime} from '../../services/video/timeRanges';
import cropInterpolation from '../vectors/cropInterpolation.json';
import frameIndexVectors from '../vectors/frameIndex.json';
import frameIndexRange from '../vectors/frameIndexRange.json';
import frameSize from '../vectors/frameSize.json';
import frameTime from '../vectors/frameTime.json';
import pixelRect from '../vectors/pixelRect.json';
import rangeContainment from '../vectors/rangeContainment.json';
import rectRotation from '../vectors/rectRotation.json';
import regionMapping from '../vectors/regionMapping.json';

// The Swift and Kotlin tests read the same vectors.

const matchRect = ({x, y, w, h}) => ({
  x: expect.closeTo(x, 9),
  y: expect.closeTo(y, 9),
  w: expect.closeTo(w, 9),
  h: expect.closeTo(h, 9),
});

it.each(frameTime)(
  'gives frame $frameIndex the time $expectedTimeMs',
  ({frameIndex, expectedTimeMs}) => {
    expect(getFrameTimeMs(frameIndex)).toBe(expectedTimeMs);
  },
);

it.each(frameIndexVectors)(
  'displays frame $expectedFrameIndex at $timeMs ms',
  ({timeMs, expectedFrameIndex}) => {
    expect(getFrameIndex(timeMs)).toBe(expectedFrameIndex);
  },
);

it.each(frameIndexRange)(
  'finds the frames from $startMs to $endMs ms',
  vector => {
    expect(getFrameIndexRange(vector)).toEqual({
      startIndex: vector.expectedStartIndex,
      endIndex: vector.expectedEndIndex,
    });
  },
);

it.each(rangeContainment)(
  'tests whether a range contains $timeMs ms',
  vector => {
    expect(containsTime(vector, vector.timeMs)).toBe(vector.isExpectedInside);
  },
);

it.each(frameSize)(
  'scales $size to its analysis size',
  ({size, longSidePx, expectedSize}) => {
    expect(scaleToLongSide(size, longSidePx)).toEqual(expectedSize);
  },
);

it.each(pixelRect)(
  'rounds $rect outward to pixels',
  ({rect, size, expectedRect}) => {
    expect(toPixelRect(rect, size)).toEqual(expectedRect);
  },
);

it.each(cropInterpolation)(
  'interpolates the crop at $timeMs ms',
  ({keyframes, timeMs, expectedRect}) => {
    expect(interpolateCrop(keyframes, timeMs)).toEqual(matchRect(expectedRect));
  },
);

it.each(rectRotation)(
  'rotates a rect by $rotationDegrees degrees',
  ({rect, rotationDegrees, expectedRect}) => {
    expect(rotateRect(rect, rotationDegrees)).toEqual(matchRect(expectedRect));
  },
);

it.each(regionMapping)(
  'maps a rect from its region to the frame',
  ({rect, region, expectedRect}) => {
    expect(mapFromRegion(rect, region)).toEqual(matchRect(expectedRect));
  },
);

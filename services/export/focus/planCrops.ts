import {clamp} from 'es-toolkit';
import type {Rect, Size} from '../../../models';
import {getUpperEnvelope, limitSteps} from './limitSteps';

/** Lengths are source pixels. */
export type CropConstraints = {
  sourceSize: Size;
  /** The size of the crop while nothing forces it to widen. It fits inside the source. */
  baseSize: Size;
  /** How far the centre may move between each two consecutive targets. */
  maxPanDistances: number[];
  /** How much the width may change between each two consecutive targets. */
  maxWidthChanges: number[];
};

type Span = {start: number; end: number};

/** The constraints on one coordinate. */
type Axis = {
  sourceLength: number;
  baseLength: number;
  targetSpans: Span[];
  maxSteps: number[];
};

/** A target inside this central share of the crop causes no pan. */
const DEAD_ZONE_SHARE = 0.8;

/** Returns the centres that a crop of the base size would take without a speed limit. */
function getPreferredCenters({
  sourceLength,
  baseLength,
  targetSpans,
}: Axis): number[] {
  const deadZoneRadius = (baseLength * DEAD_ZONE_SHARE) / 2;
  let center: number | undefined;
  return targetSpans.map(({start, end}) => {
    if (
      center === undefined ||
      start < center - deadZoneRadius ||
      end > center + deadZoneRadius
    ) {
      center = clamp(
        (start + end) / 2,
        baseLength / 2,
        sourceLength - baseLength / 2,
      );
    }
    return center;
  });
}

/** Each centre lets a crop of its scale, widened to its target, stay inside the source. */
function planCenters(axis: Axis, scales: number[]): number[] {
  const {sourceLength, baseLength, targetSpans, maxSteps} = axis;
  const boundedCenters = getPreferredCenters(axis).map((preferred, index) => {
    const cropLength = Math.min(baseLength * scales[index], sourceLength);
    const {start, end} = targetSpans[index];
    return {
      preferred,
      min: Math.max(cropLength, end) / 2,
      max: sourceLength - Math.max(cropLength, sourceLength - start) / 2,
    };
  });
  return limitSteps(boundedCenters, maxSteps);
}

function getRequiredScale(axis: Axis, index: number, center: number): number {
  const {start, end} = axis.targetSpans[index];
  return (2 * Math.max(center - start, end - center)) / axis.baseLength;
}

/** Divides the pan distance between the axes in proportion to how far the crop can travel on each. */
function createAxes(
  targets: Rect[],
  {sourceSize, baseSize, maxPanDistances}: CropConstraints,
): {xAxis: Axis; yAxis: Axis} {
  const angle = Math.atan2(
    sourceSize.height - baseSize.height,
    sourceSize.width - baseSize.width,
  );
  return {
    xAxis: {
      sourceLength: sourceSize.width,
      baseLength: baseSize.width,
      targetSpans: targets.map(({x, w}) => ({start: x, end: x + w})),
      maxSteps: maxPanDistances.map(distance => distance * Math.cos(angle)),
    },
    yAxis: {
      sourceLength: sourceSize.height,
      baseLength: baseSize.height,
      targetSpans: targets.map(({y, h}) => ({start: y, end: y + h})),
      maxSteps: maxPanDistances.map(distance => distance * Math.sin(angle)),
    },
  };
}

/** `expectedScales` are the multiples of the base size for which the centres leave room. */
function planCropsForScales(
  targets: Rect[],
  constraints: CropConstraints,
  expectedScales: number[],
): Rect[] {
  const {baseSize, maxWidthChanges} = constraints;
  const {xAxis, yAxis} = createAxes(targets, constraints);
  const centersX = planCenters(xAxis, expectedScales);
  const centersY = planCenters(yAxis, expectedScales);
  const requiredWidths = targets.map(
    (_, index) =>
      baseSize.width *
      Math.max(
        1,
        getRequiredScale(xAxis, index, centersX[index]),
        getRequiredScale(yAxis, index, centersY[index]),
      ),
  );
  return getUpperEnvelope(requiredWidths, maxWidthChanges).map((w, index) => {
    const h = (w * baseSize.height) / baseSize.width;
    return {x: centersX[index] - w / 2, y: centersY[index] - h / 2, w, h};
  });
}

/**
 * Returns, for each of `targets`, a crop that contains it and has the base size's aspect
 * ratio. A crop that cannot pan far enough widens instead. Rects are in source pixels.
 */
export function planCrops(
  targets: Rect[],
  constraints: CropConstraints,
): Rect[] {
  // Widening for one axis also enlarges the other, so a second pass recentres the widened crops.
  const draftCrops = planCropsForScales(
    targets,
    constraints,
    targets.map(() => 1),
  );
  return planCropsForScales(
    targets,
    constraints,
    draftCrops.map(crop => crop.w / constraints.baseSize.width),
  );
}

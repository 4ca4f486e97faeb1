import {clamp} from 'es-toolkit';

// In this file, `maxSteps[i]` limits the difference between values `i` and `i + 1`.

/** Returns the smallest sequence that obeys `maxSteps` and is nowhere below `values`. */
export function getUpperEnvelope(
  values: number[],
  maxSteps: number[],
): number[] {
  const envelope = [...values];
  for (let index = 0; index < maxSteps.length; index++) {
    envelope[index + 1] = Math.max(
      envelope[index + 1],
      envelope[index] - maxSteps[index],
    );
  }
  for (let index = maxSteps.length - 1; index >= 0; index--) {
    envelope[index] = Math.max(
      envelope[index],
      envelope[index + 1] - maxSteps[index],
    );
  }
  return envelope;
}

function getLowerEnvelope(values: number[], maxSteps: number[]): number[] {
  const negatedValues = values.map(value => -value);
  return getUpperEnvelope(negatedValues, maxSteps).map(value => -value);
}

export type BoundedValue = {preferred: number; min: number; max: number};

/**
 * Returns values near the preferred ones that obey `maxSteps` and the bounds. Neighbours
 * share a step that is too large equally. All bounds must have one value in common.
 */
export function limitSteps(
  values: BoundedValue[],
  maxSteps: number[],
): number[] {
  const listField = (field: keyof BoundedValue): number[] =>
    values.map(value => value[field]);
  const upperValues = getUpperEnvelope(listField('preferred'), maxSteps);
  const lowerValues = getLowerEnvelope(listField('preferred'), maxSteps);
  const minValues = getUpperEnvelope(listField('min'), maxSteps);
  const maxValues = getLowerEnvelope(listField('max'), maxSteps);
  return upperValues.map((upperValue, index) =>
    clamp(
      (upperValue + lowerValues[index]) / 2,
      minValues[index],
      maxValues[index],
    ),
  );
}

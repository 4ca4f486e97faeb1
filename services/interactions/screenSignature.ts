import type {Frame} from '../interfaces';

/** Coprime with common row and column pitches, so that the samples do not line up with a layout. */
export const SAMPLE_PITCH_PX = 7;

/** A sparse lattice of a frame's pixels, row-major: enough to compare whole screens cheaply. */
export type ScreenSignature = Uint8Array;

export function getSignature({luma, width, height}: Frame): ScreenSignature {
  const signature = new Uint8Array(
    Math.ceil(width / SAMPLE_PITCH_PX) * Math.ceil(height / SAMPLE_PITCH_PX),
  );
  let sampleIndex = 0;
  for (let y = 0; y < height; y += SAMPLE_PITCH_PX) {
    const endIndex = (y + 1) * width;
    for (let index = y * width; index < endIndex; index += SAMPLE_PITCH_PX) {
      signature[sampleIndex++] = luma[index];
    }
  }
  return signature;
}

/** The luma difference that separates a changed sample from rounding. */
const MAX_ROUNDING_ERROR = 1;

/** Returns the sum of the luma differences. */
export function getSignatureDistance(
  first: ScreenSignature,
  second: ScreenSignature,
): number {
  let distance = 0;
  for (let index = 0; index < first.length; index++) {
    const difference = first[index] - second[index];
    if (difference > MAX_ROUNDING_ERROR) {
      distance += difference;
    } else if (difference < -MAX_ROUNDING_ERROR) {
      distance -= difference;
    }
  }
  return distance;
}

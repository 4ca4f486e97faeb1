import type {Mask} from '../../models';
import {getMaskRegions} from '../privacy/review/maskRegions';

// A polynomial hash. The product of the two constants stays below 2^53, so it is exact.
const HASH_MODULUS = 4294967291;
const HASH_MULTIPLIER = 1000003;

/** Coordinates are hashed in units that are far smaller than a pixel. */
const COORDINATE_SCALE = 100000;

// Masks are immutable, and a tracked one has thousands of regions.
const hashesByMask = new WeakMap<Mask, number>();

function hashIntegers(integers: number[]): number {
  return integers.reduce(
    (hash, integer) => (hash * HASH_MULTIPLIER + integer) % HASH_MODULUS,
    1,
  );
}

function hashMask(mask: Mask): number {
  const hash =
    hashesByMask.get(mask) ??
    hashIntegers(
      getMaskRegions(mask).flatMap(({startMs, endMs, rect, style}) => [
        startMs,
        endMs,
        style === 'blur' ? 0 : 1,
        Math.round(rect.x * COORDINATE_SCALE),
        Math.round(rect.y * COORDINATE_SCALE),
        Math.round(rect.w * COORDINATE_SCALE),
        Math.round(rect.h * COORDINATE_SCALE),
      ]),
    );
  hashesByMask.set(mask, hash);
  return hash;
}

function hashText(text: string): number {
  return hashIntegers(text.split('').map(character => character.charCodeAt(0)));
}

/** Changes with what an export hides. Ids, order and unaccepted masks have no effect. */
export function getPrivacyFingerprint(
  masks: Mask[],
  customTerms: string[],
): string {
  const hashes = [
    ...masks.filter(mask => mask.state === 'accepted').map(hashMask),
    ...customTerms.map(hashText),
  ];
  return hashIntegers(hashes.sort((first, second) => first - second)).toString(
    16,
  );
}

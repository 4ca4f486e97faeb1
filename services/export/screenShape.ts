import type {Size} from '../../models';

/** Separates phones (16:9 and longer) from tablets (16:10 and squarer). */
const MIN_PHONE_ELONGATION = 1.7;

export function isPhoneShaped({width, height}: Size): boolean {
  return Math.max(width / height, height / width) >= MIN_PHONE_ELONGATION;
}

export function isTall({width, height}: Size): boolean {
  return height > width;
}

export function getAspectRatio({width, height}: Size): number {
  return width / height;
}

import {range} from 'es-toolkit';
import type {SceneText} from './syntheticVideo';

export const EMAIL = 'maya@example.com';
export const TITLE: SceneText = {text: 'Account settings', x: 12, y: 16};

const LIST_BOX = {x: 0, y: 40, w: 144, h: 240};
const WORDS =
  'Profile Billing Devices Help Security Invoices Wallet History Limits Refunds Team'.split(
    ' ',
  );

/** Returns a label that differs for each `index` up to 120. */
export function getLabel(index: number) {
  return `${WORDS[index % 11]} ${
    WORDS[(3 * index + Math.floor(index / 11)) % 11]
  }`;
}

/** A list with a row every 24 px under a fixed title. `values` replace labels by row index. */
export function createList(
  scrollPx: number,
  values: Record<number, string>,
): SceneText[] {
  const rows = range(60).map(index => ({
    text: values[index] ?? getLabel(index),
    x: 20,
    y: 50 + 24 * index - scrollPx,
    clipBox: LIST_BOX,
  }));
  return [TITLE, ...rows.filter(({y}) => y > 0 && y < 312)];
}

/** Cards of four rows, 75 px apart. `values` replace labels by row index. */
export function createCarousel(
  scrollPx: number,
  values: Record<number, string>,
): SceneText[] {
  return range(40)
    .map(index => ({
      text: values[index] ?? getLabel(index),
      x: 10 + 75 * Math.floor(index / 4) - scrollPx,
      y: 100 + 10 * (index % 4),
    }))
    .filter(({x}) => x > -75 && x < 144);
}

import type {Interaction, RecognizedLine} from '../../models';
import {buildGuide, createLine} from './buildGuide';

export const ROW = {x: 0.04, y: 0.38, w: 0.92, h: 0.07};
export const TAP: Partial<Interaction> = {targetRect: ROW};
export const UNLOCATED_TAP: Partial<Interaction> = {confidence: 0.4};
export const TEXT_ENTRY: Partial<Interaction> = {
  kind: 'textEntry',
  x: 0.08,
  y: 0.43,
  targetRect: ROW,
  typedRect: {x: 0.08, y: 0.418, w: 0.4, h: 0.024},
};

export const createRowLabel = (text: string, confidence?: number) =>
  createLine(text, 0.08, 0.39, {confidence});
export const createFieldText = (text: string) => createLine(text, 0.08, 0.421);

export async function getFirstTitle(
  interaction: Partial<Interaction>,
  before: RecognizedLine[],
  after: RecognizedLine[] = [],
) {
  const {steps} = await buildGuide({
    screens: [before, after],
    interactions: [interaction],
  });
  return steps[0].title;
}

import type {Interaction} from '../../../models';
import {CONFIDENCE} from '../../interactions/action';
import {invertRotation, rotateRect} from '../../video/rotation';
import {findDestination, isUncovered} from './destination';
import {findFieldLabel} from './fieldLabel';
import {isOverlapping} from './layout';
import type {Phrase} from './phrases';
import type {Screen} from './screens';
import type {StepDraft} from './stepDraft';
import {
  findPressedTarget,
  findTargetByTitle,
  type TapTarget,
} from './tapTarget';

function findTarget(
  {targetRect, confidence}: Interaction,
  screen: Screen,
  nextTitle: Phrase | undefined,
): TapTarget | undefined {
  const rect = targetRect && rotateRect(targetRect, screen.rotationDegrees);
  if (rect && confidence >= CONFIDENCE.observed) {
    return findPressedTarget(rect, screen, nextTitle);
  }
  // An inferred position is too coarse to take a label from.
  const namedTarget = nextTitle && findTargetByTitle(screen, nextTitle);
  if (!rect) {
    return namedTarget;
  }
  return namedTarget && isOverlapping(namedTarget.rect, rect)
    ? {...namedTarget, rect}
    : {rect};
}

/** Describes one interaction from the text of the screens before and after it. */
export function draftInteraction(
  interaction: Interaction,
  before: Screen,
  after: Screen,
): StepDraft {
  const {kind, atMs, endMs, direction = 'down'} = interaction;
  const isReturn = interaction.isReturn || isUncovered(before, after);
  const nextTitle = findDestination(before, after);
  const draft = {
    atMs,
    endMs,
    actionTimesMs: [atMs],
    screenshotAtMs: endMs,
    visibleTexts: before.phrases.map(phrase => phrase.text),
    screenTitle: before.title?.text,
    nextScreenTitle: nextTitle?.text,
  };
  if (kind === 'textEntry') {
    return {
      ...draft,
      action: {type: 'textEntry', label: findFieldLabel(interaction, before)},
      focusRect: interaction.targetRect,
    };
  }
  if (kind === 'scroll') {
    return {...draft, action: {type: 'scroll', direction}};
  }
  if (
    before.rotationDegrees !== after.rotationDegrees &&
    interaction.confidence < CONFIDENCE.observed
  ) {
    return {...draft, action: {type: 'rotate'}};
  }
  const target =
    kind === 'tap' ? findTarget(interaction, before, nextTitle) : undefined;
  if (!target) {
    return isReturn
      ? {...draft, action: {type: 'back'}, nextScreenTitle: after.title?.text}
      : {...draft, action: {type: 'open'}};
  }
  return {
    ...draft,
    action: {
      type: 'tap',
      target,
      returnTitle: isReturn && before.title ? nextTitle?.text : undefined,
    },
    screenshotAtMs: atMs - 1,
    focusRect: rotateRect(target.rect, invertRotation(before.rotationDegrees)),
    nextScreenTitle: isReturn ? undefined : draft.nextScreenTitle,
  };
}

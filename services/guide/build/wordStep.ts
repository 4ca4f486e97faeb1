import {upperFirst} from 'es-toolkit';
import type {TFunction} from 'i18next';
import type {Rect} from '../../../models';
import {getCenter} from '../../video/rects';
import type {StepText} from '../stepEdits';
import {shortenText} from './shortenText';
import type {StepDraft} from './stepDraft';
import type {TapTarget} from './tapTarget';

/** Leaves room for the longest template of any language within the title limit. */
const MAX_LABEL_LENGTH = 40;
/** Normalized. Separates the edges of the screen from its middle. */
const EDGE_SIZE = 0.25;

const POSITIONS = [
  ['topLeft', 'top', 'topRight'],
  ['left', 'middle', 'right'],
  ['bottomLeft', 'bottom', 'bottomRight'],
] as const;

function quoteLabel(label: string, t: TFunction): string {
  return t('steps.quotedLabel', {label: shortenText(label, MAX_LABEL_LENGTH)});
}

function describePosition(rect: Rect, t: TFunction): string {
  const {x, y} = getCenter(rect);
  const getZoneIndex = (value: number): number =>
    Number(value > EDGE_SIZE) + Number(value > 1 - EDGE_SIZE);
  return t(`steps.position.${POSITIONS[getZoneIndex(y)][getZoneIndex(x)]}`);
}

function nameTarget(
  {label, neighborLabel, patternType}: TapTarget,
  t: TFunction,
): string | undefined {
  if (label) {
    return quoteLabel(label, t);
  }
  if (neighborLabel) {
    return t('steps.target.neighbor', {label: quoteLabel(neighborLabel, t)});
  }
  return patternType === 'email' || patternType === 'phone'
    ? t(`steps.target.${patternType}`)
    : undefined;
}

/** Turns `clause` into a sentence that names the screen, where it is known. */
function toSentence(
  clause: string,
  {screenTitle}: StepDraft,
  t: TFunction,
): string {
  // German and Dutch name the screen directly after the verb, with which every clause starts.
  const [verb, ...otherWords] = clause.split(' ');
  return upperFirst(
    screenTitle
      ? t('steps.onScreen', {
          screen: quoteLabel(screenTitle, t),
          verb,
          rest: otherWords.join(' '),
        })
      : `${clause}.`,
  );
}

function wordTap(
  draft: StepDraft,
  tapTarget: TapTarget,
  returnTitle: string | undefined,
  t: TFunction,
): StepText {
  const {screenTitle, nextScreenTitle} = draft;
  const name = nameTarget(tapTarget, t);
  const target = name ?? t('steps.target.highlighted');
  const clause = t('steps.tap', {target});
  const clauseWithPosition = t('steps.tapAt', {
    target,
    position: describePosition(tapTarget.rect, t),
  });
  const instruction = toSentence(
    name && screenTitle ? clause : clauseWithPosition,
    draft,
    t,
  );
  if (!name && returnTitle) {
    return {
      title: t('steps.backTo', {screen: quoteLabel(returnTitle, t)}),
      instruction,
    };
  }
  if (!nextScreenTitle || nextScreenTitle === tapTarget.label) {
    return {title: upperFirst(clause), instruction};
  }
  const screen = quoteLabel(nextScreenTitle, t);
  return {
    title: name ? upperFirst(clause) : t('steps.open', {screen}),
    instruction: `${instruction} ${t('steps.screenOpens', {screen})}`,
  };
}

/** Puts a draft into the words of the language of `t`. */
export function wordStep(draft: StepDraft, t: TFunction): StepText {
  const {action} = draft;
  const quoteIfKnown = (text?: string): string | undefined =>
    text && quoteLabel(text, t);
  const screen = quoteIfKnown(draft.screenTitle);
  const nextScreen = quoteIfKnown(draft.nextScreenTitle);
  switch (action.type) {
    case 'tap':
      return wordTap(draft, action.target, action.returnTitle, t);
    case 'textEntry': {
      const label = quoteIfKnown(action.label);
      return {
        title: label ? t('steps.enterIn', {label}) : t('steps.enter'),
        instruction: toSentence(
          label ? t('steps.fillIn', {label}) : t('steps.fillInHighlighted'),
          draft,
          t,
        ),
      };
    }
    case 'scroll': {
      const label = quoteIfKnown(action.label);
      const scroll = t(`steps.scroll.${action.direction}`);
      return {
        title: upperFirst(
          label ? t('steps.scrollTo', {scroll, label}) : scroll,
        ),
        instruction: toSentence(
          label
            ? t('steps.scrollUntil', {scroll, label})
            : t('steps.scrollForMore', {scroll}),
          draft,
          t,
        ),
      };
    }
    case 'open':
      return {
        title: nextScreen
          ? t('steps.open', {screen: nextScreen})
          : t('steps.continue'),
        instruction: screen
          ? t('steps.goFrom', {screen})
          : t('steps.goToPictured'),
      };
    case 'back':
      return {
        title: nextScreen
          ? t('steps.backTo', {screen: nextScreen})
          : t('steps.back'),
        instruction:
          screen && nextScreen && screen !== nextScreen
            ? t('steps.leave', {screen})
            : t('steps.returnToPictured'),
      };
    case 'rotate':
      return {title: t('steps.rotate'), instruction: t('steps.compare')};
    case 'result':
    case 'view':
      return {
        title: t(`steps.${action.type}`),
        instruction: screen
          ? t('steps.compareScreen', {screen})
          : t('steps.compare'),
      };
  }
}

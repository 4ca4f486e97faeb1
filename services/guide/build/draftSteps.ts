import type {Interaction} from '../../../models';
import {containsPoint, getCenter} from '../../video/rects';
import {draftInteraction} from './draftInteraction';
import type {ReadScreen} from './screens';
import type {StepDraft} from './stepDraft';

/** Of a field's width. Separates the field itself from an icon inside it, such as Clear. */
const MIN_FIELD_COVERAGE = 0.5;

function getLabel({action}: StepDraft): string | undefined {
  if (action.type === 'tap') {
    return action.target.label ?? action.target.neighborLabel;
  }
  return action.type === 'textEntry' ? action.label : undefined;
}

function isTapOnField(
  tap: StepDraft,
  {action, focusRect: field}: StepDraft,
): boolean {
  if (
    action.type !== 'textEntry' ||
    !field ||
    !tap.focusRect ||
    tap.nextScreenTitle
  ) {
    return false;
  }
  return (
    containsPoint(field, getCenter(tap.focusRect)) &&
    (tap.focusRect.w >= MIN_FIELD_COVERAGE * field.w ||
      getLabel(tap) !== undefined)
  );
}

/** A scroll is named after the control that is used next, and a tap on a field after that field. */
function nameAfterNextStep(draft: StepDraft, next: StepDraft): StepDraft {
  const {action} = draft;
  const label = getLabel(next);

  if (
    action.type === 'scroll' &&
    label &&
    !draft.visibleTexts.includes(label)
  ) {
    return {...draft, action: {...action, label}, focusRect: next.focusRect};
  }
  // The text under the finger may be the field's value.
  if (action.type === 'tap' && isTapOnField(draft, next)) {
    return {
      ...draft,
      action: {type: 'tap', target: {rect: action.target.rect, label}},
    };
  }
  return draft;
}

/** Returns both as one step when they scroll in the same direction. */
function mergeScrolls(
  first: StepDraft,
  second: StepDraft,
): StepDraft | undefined {
  const isSameScroll =
    first.action.type === 'scroll' &&
    second.action.type === 'scroll' &&
    first.action.direction === second.action.direction;
  return isSameScroll
    ? {
        ...first,
        endMs: second.endMs,
        screenshotAtMs: second.screenshotAtMs,
        actionTimesMs: [...first.actionTimesMs, ...second.actionTimesMs],
      }
    : undefined;
}

/** Returns one draft per action, in time order, and a last one for the screen at `lastFrameMs`. */
export async function draftSteps(
  interactions: Interaction[],
  lastFrameMs: number,
  readScreen: ReadScreen,
  yieldIfDue: () => Promise<void>,
): Promise<StepDraft[]> {
  const getTimeBefore = (index: number): number =>
    index < interactions.length ? interactions[index].atMs - 1 : lastFrameMs;
  const drafts: StepDraft[] = [];
  let screen = readScreen(getTimeBefore(0), undefined);
  for (const [index, interaction] of interactions.entries()) {
    await yieldIfDue();
    const nextScreen = readScreen(getTimeBefore(index + 1), interaction);
    const draft = draftInteraction(interaction, screen, nextScreen);
    const previous = drafts.pop();
    const mergedDraft = previous && mergeScrolls(previous, draft);
    if (previous && !mergedDraft) {
      drafts.push(nameAfterNextStep(previous, draft));
    }
    drafts.push(mergedDraft ?? draft);
    screen = nextScreen;
  }
  drafts.push({
    action: {type: interactions.length > 0 ? 'result' : 'view'},
    atMs: lastFrameMs,
    endMs: lastFrameMs,
    actionTimesMs: [lastFrameMs],
    screenshotAtMs: lastFrameMs,
    visibleTexts: [],
    screenTitle: screen.title?.text,
  });
  return drafts;
}

import type {OrientationChange} from '../../models';
import type {FrameChange} from '../frames/frameChange';
import type {Frame} from '../interfaces';
import {getRotationAt} from '../video/rotation';
import type {Action} from './action';
import {createAnimationTracker} from './animationTracker';
import {
  createBurstTracker,
  MAX_SETTLING_GAP_MS,
  type Burst,
} from './burstTracker';
import {createCaretTracker} from './caretTracker';
import {classifyBurst} from './classifyBurst';
import {describeBurst} from './describeBurst';
import {getBounds, getFrameActivity} from './frameActivity';
import {mergeActions, mergeTextEntries} from './groupActions';
import {joinBursts} from './joinBursts';
import {createKeyframeFilter} from './keyframeFilter';
import {createScreenHistory} from './screenHistory';
import {findTextEntry} from './typing';
import {containsRect, createViewport} from './viewport';

/** A burst waits this long, because only the keys after it show that it was the first key. */
const LOOKAHEAD_MS = 2500;

/** Separates one change of a text from a run of keys. */
const MAX_SINGLE_EDIT_MS = 400;

export type InteractionDetector = {
  addFrame(
    previousFrame: Frame,
    frame: Frame,
    change: FrameChange,
  ): Promise<void>;
  /** Returns all actions in time order. Call once, after the last frame. */
  finishDetection(): Promise<Action[]>;
};

/** Connects the stages. It keeps the actions, and the bursts of the last few seconds. */
export function createInteractionDetector(
  orientationChanges: OrientationChange[],
  yieldIfDue: () => Promise<void>,
): InteractionDetector {
  const filterKeyframe = createKeyframeFilter();
  const animationTracker = createAnimationTracker();
  const burstTracker = createBurstTracker();
  const caretTracker = createCaretTracker();
  const recordTransition = createScreenHistory();
  const queuedBursts: Burst[] = [];
  const actions: Action[] = [];
  /** The latest burst, which the next one may still join. */
  let pendingBurst: Burst | undefined;

  function appendAction(
    action: Action,
    mergeInto: (previous: Action) => Action | undefined,
  ): void {
    const previous = actions.at(-1);
    const mergedAction = previous && mergeInto(previous);
    if (mergedAction) {
      actions[actions.length - 1] = mergedAction;
    } else {
      actions.push(action);
    }
  }

  function classifyPendingBurst(): void {
    const features =
      pendingBurst &&
      describeBurst(pendingBurst, {
        textLines: caretTracker.getTextLines(),
        animatedRects: animationTracker.getAnimatedRects(
          pendingBurst.firstFrame.atMs,
        ),
        recordTransition,
      });
    const action = features && classifyBurst(features);
    if (features && action) {
      appendAction(action, previous =>
        mergeActions(previous, action, features),
      );
    }
    pendingBurst = undefined;
  }

  function isStartOfAnimation({activities, firstFrame}: Burst): boolean {
    const bounds = getBounds(activities.flatMap(activity => activity.patches));
    return animationTracker
      .getAnimatedRects(firstFrame.atMs)
      .some(rect => containsRect(rect, bounds));
  }

  function consumeBurst(burst: Burst): void {
    const joinedBurst = pendingBurst && joinBursts(pendingBurst, burst);
    // A tap such as Clear changes the text too.
    const isEffectOfPress =
      joinedBurst &&
      burst.idleMs <= MAX_SETTLING_GAP_MS &&
      burst.lastFrame.atMs - burst.firstFrame.atMs <= MAX_SINGLE_EDIT_MS;
    const textEntry = isEffectOfPress
      ? undefined
      : findTextEntry(burst, caretTracker.getTextLines());
    if (textEntry) {
      classifyPendingBurst();
      appendAction(textEntry, previous =>
        mergeTextEntries(previous, textEntry),
      );
      return;
    }
    if (isStartOfAnimation(burst)) {
      return;
    }
    if (!joinedBurst) {
      classifyPendingBurst();
    }
    pendingBurst = joinedBurst ?? burst;
  }

  async function consumeBurstsUntil(
    timeMs: number,
    endedBurst: Burst | undefined,
  ): Promise<void> {
    if (endedBurst) {
      queuedBursts.push(endedBurst);
    }
    while (
      queuedBursts.length > 0 &&
      queuedBursts[0].lastFrame.atMs <= timeMs
    ) {
      await yieldIfDue();
      consumeBurst(queuedBursts[0]);
      queuedBursts.shift();
    }
  }

  return {
    addFrame(previousFrame, frame, change) {
      const viewport = createViewport(
        frame,
        getRotationAt(orientationChanges, frame.atMs),
      );
      const activity = filterKeyframe(
        getFrameActivity(previousFrame, frame, change, viewport),
      );
      caretTracker.addActivity(activity);
      return consumeBurstsUntil(
        frame.atMs - LOOKAHEAD_MS,
        burstTracker.addFrame(
          previousFrame,
          frame,
          animationTracker.removeAnimations(activity),
        ),
      );
    },
    async finishDetection() {
      await consumeBurstsUntil(Infinity, burstTracker.endBurst());
      await yieldIfDue();
      classifyPendingBurst();
      return actions;
    },
  };
}

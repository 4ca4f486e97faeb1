import type {OrientationChange} from '../../models';
import type {FrameChange} from '../frames/frameChange';
import type {Frame} from '../interfaces';
import {getRotationAt} from '../video/rotation';
import type {Action} from './action';
import {createAnimationFilter} from './animationFilter';
import {createBurstTracker, type Burst} from './burstTracker';
import {createCaretTracker} from './caretTracker';
import {classifyBurst} from './classifyBurst';
import {describeBurst} from './describeBurst';
import {getFrameActivity} from './frameActivity';
import {mergeActions, mergeTextEntries} from './groupActions';
import {joinBursts} from './joinBursts';
import {createScreenHistory} from './screenHistory';
import {findTextEntry} from './typing';
import {createViewport} from './viewport';

/** A burst waits this long, because only the keys after it show that it was the first key. */
const LOOKAHEAD_MS = 2500;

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
  const filterAnimations = createAnimationFilter();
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
      pendingBurst && describeBurst(pendingBurst, recordTransition);
    const action = features && classifyBurst(features);
    if (features && action) {
      appendAction(action, previous =>
        mergeActions(previous, action, features),
      );
    }
    pendingBurst = undefined;
  }

  function consumeBurst(burst: Burst): void {
    const textEntry = findTextEntry(burst, caretTracker.getTextLines());
    if (textEntry) {
      classifyPendingBurst();
      appendAction(textEntry, previous =>
        mergeTextEntries(previous, textEntry),
      );
      return;
    }
    const joinedBurst = pendingBurst && joinBursts(pendingBurst, burst);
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
      const activity = getFrameActivity(previousFrame, frame, change, viewport);
      caretTracker.addActivity(activity);
      return consumeBurstsUntil(
        frame.atMs - LOOKAHEAD_MS,
        burstTracker.addFrame(previousFrame, frame, filterAnimations(activity)),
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

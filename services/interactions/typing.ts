import {clamp, maxBy} from 'es-toolkit';
import type {Rect} from '../../models';
import {getCenter} from '../video/rects';
import {CONFIDENCE, type Action} from './action';
import {MAX_ANIMATION_GAP_MS} from './animationTracker';
import type {Burst} from './burstTracker';
import type {TextLine} from './caretTracker';
import {findFieldBounds} from './fieldBounds';
import {getChangedArea, getChangedFraction, isCaret} from './frameActivity';
import {isBottomPanel} from './press';
import {containsRect, type Viewport} from './viewport';

/** Distances from the top of the viewport, as fractions of its height. */
type KeyboardZones = {
  /** The highest key popup of a tall keyboard on a small screen. */
  popupTop: number;
  /** Separates the keys of any keyboard from the controls of a form. */
  keyTop: number;
  /** The top edge of the lowest keyboard. */
  lowestTop: number;
};

const KEYBOARD_ZONES = {
  portrait: {popupTop: 0.4, keyTop: 0.55, lowestTop: 0.67},
  landscape: {popupTop: 0.2, keyTop: 0.35, lowestTop: 0.6},
};
/** Separate Shift before a character, and the release of a key after it, from a tap such as Done. */
const MAX_MODIFIER_LEAD_MS = 1500;
const MAX_RELEASE_DELAY_MS = 400;
/** Separates the first key, whose character follows it, from the tap that opened the field. */
const MAX_KEY_DELAY_MS = 200;
/** Of the viewport. Separates keys and suggestions from a transition. */
const MAX_KEY_FRACTION = 0.15;
/** Separates typing from a text that something else changed once. */
const MIN_KEY_COUNT = 2;

function getKeyboardZones({width, height}: Viewport): KeyboardZones {
  return KEYBOARD_ZONES[width > height ? 'landscape' : 'portrait'];
}

function isInKeyboardZone(
  rect: Rect,
  line: TextLine,
  viewport: Viewport,
): boolean {
  const topPx = getKeyboardZones(viewport).popupTop * viewport.height;
  return getCenter(rect).y > Math.max(topPx, line.rect.y + line.rect.h);
}

/** A key and its popup change as one patch, of which only the bottom is on the keyboard. */
function isKey(rect: Rect, line: TextLine, viewport: Viewport): boolean {
  return (
    isInKeyboardZone(rect, line, viewport) &&
    rect.y + rect.h > getKeyboardZones(viewport).keyTop * viewport.height
  );
}

function countEdits(line: TextLine, firstMs: number, lastMs: number): number {
  return line.editTimesMs.filter(
    editMs => editMs >= firstMs && editMs <= lastMs,
  ).length;
}

/** A hardware keyboard shows no key, and neither does the keyboard of a password field. */
function startsUnseenTyping(line: TextLine, atMs: number): boolean {
  return (
    countEdits(line, atMs, atMs) > 0 &&
    line.blinkCount > 0 &&
    line.advanceCount >= MIN_KEY_COUNT
  );
}

/** Fast typing resembles an animation, so its last characters may be missing from the burst. */
function findLastEditMs(line: TextLine, burstEndMs: number): number {
  return line.editTimesMs.reduce(
    (lastMs, editMs) =>
      editMs > lastMs && editMs - lastMs <= MAX_ANIMATION_GAP_MS
        ? editMs
        : lastMs,
    burstEndMs,
  );
}

/** Returns the time of the last frame before a transition that removes the field. Search results leave it in place. */
function findExitMs(
  {activities, frameBefore, lastFrame}: Burst,
  line: TextLine,
): number | undefined {
  const transitionIndex = activities.findIndex(
    activity => getChangedFraction(activity) > MAX_KEY_FRACTION,
  );
  if (transitionIndex === -1 || line.lastMs > lastFrame.atMs) {
    return undefined;
  }
  return (activities[transitionIndex - 1] ?? frameBefore).atMs;
}

function isTypedInto(burst: Burst, line: TextLine): boolean {
  const {activities, firstFrame, lastFrame} = burst;
  const {viewport} = activities[0];
  const patches = activities[0].patches.filter(patch => !isCaret(patch));
  const exitMs = findExitMs(burst, line);
  if (
    line.startMs > lastFrame.atMs + MAX_KEY_DELAY_MS ||
    patches.some(patch => isBottomPanel(patch, viewport)) ||
    (exitMs !== undefined &&
      countEdits(line, firstFrame.atMs, exitMs) < MIN_KEY_COUNT)
  ) {
    return false;
  }
  const keyPatches = patches.filter(({rect}) => isKey(rect, line, viewport));
  const linePatches = patches.filter(({rect}) => containsRect(line.rect, rect));
  if (
    2 * getChangedArea([...keyPatches, ...linePatches]) <
    getChangedArea(patches)
  ) {
    return false;
  }
  return keyPatches.length > 0
    ? countEdits(
        line,
        firstFrame.atMs - MAX_RELEASE_DELAY_MS,
        lastFrame.atMs + MAX_MODIFIER_LEAD_MS,
      ) > 0
    : startsUnseenTyping(line, firstFrame.atMs);
}

/** Covers every key, popup and suggestion that changed. Undefined when no key is visible. */
function findKeyboardRect(
  {activities}: Burst,
  line: TextLine,
): Rect | undefined {
  const {viewport} = activities[0];
  const {width, height} = viewport;
  const {popupTop, lowestTop} = getKeyboardZones(viewport);
  const keyTops = activities
    .flatMap(activity => activity.patches)
    .filter(({rect}) => isInKeyboardZone(rect, line, viewport))
    .map(({rect}) => rect.y);
  if (keyTops.length === 0) {
    return undefined;
  }
  const top = Math.floor(
    clamp(Math.min(...keyTops), popupTop * height, lowestTop * height),
  );
  return {x: 0, y: top, w: width, h: height - top};
}

/** Returns a text entry when `burst` consists of key presses that change one of `lines`. */
export function findTextEntry(
  burst: Burst,
  lines: TextLine[],
): Action | undefined {
  const line = maxBy(
    lines.filter(candidate => isTypedInto(burst, candidate)),
    candidate => candidate.blinkCount + candidate.advanceCount,
  );
  if (!line) {
    return undefined;
  }
  const {viewport} = burst.activities[0];
  return {
    kind: 'textEntry',
    viewport,
    startMs: burst.firstFrame.atMs,
    endMs:
      findExitMs(burst, line) ?? findLastEditMs(line, burst.lastFrame.atMs),
    point: getCenter(line.firstCaretRect),
    confidence: CONFIDENCE.observed,
    targetRect: findFieldBounds(burst.frameBefore, viewport, line.rect),
    keyboardRect: findKeyboardRect(burst, line),
    typedRect: line.rect,
  };
}

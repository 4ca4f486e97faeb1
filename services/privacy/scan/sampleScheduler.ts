import type {Project, TimeRange} from '../../../models';
import {REDRAWN_CELL, type CellGrid} from '../../frames/cellGrid';
import type {FrameChange} from '../../frames/frameChange';
import type {Frame} from '../../interfaces';
import {toPixelRect} from '../../video/rects';
import {getRotationAt} from '../../video/rotation';
import {createScrollMeter, getScrollMotion} from './scrollMeter';
import {createTextCells, type TextCells} from './textCells';

/** Separates a stable screen from the gap between two frames of an animation. */
const MIN_STABLE_MS = 190;
/** Separates a pause in typing, or one phase of a caret, from the gap between two keys. */
const MIN_PAUSE_MS = 450;
/** The base rate, for content that never comes to rest. */
const MAX_SAMPLE_INTERVAL_MS = 1000;
/** Separates a few cuts in a row from the frames of an animation. */
const MAX_FLASH_COUNT = 2;
/** Along a line. Separates new text from a typed character, a switch or a spinner. */
const MIN_REDRAWN_CELL_COUNT = 6;
/** Separate the pop-ups of neighbouring keys, which are narrow and tall, from a line of text. */
const MAX_KEY_CHANGE_PX = {length: 56, thickness: 100};
const MIN_TEXT_ASPECT_RATIO = 1.5;

export type SampleRequest = {
  textCells: TextCells;
  /** The last time that shows `textCells.frame`, at which the encoder has refined it most. */
  lastShownMs: number;
  /** `endMs` moves earlier when a later frame replaces the text. */
  range: TimeRange;
};

export type SampleScheduler = {
  /** Takes each frame that passed the noise filter. */
  addFrame(frame: Frame, change: FrameChange): SampleRequest[];
  finishSchedule(): SampleRequest[];
};

type Screen = Omit<SampleRequest, 'range'>;

function canChangeText(
  {changedRects, grid}: FrameChange,
  isSideways: boolean,
): boolean {
  return changedRects.some(rect => {
    const {w, h} = toPixelRect(rect, grid);
    const [lengthPx, thicknessPx] = isSideways ? [h, w] : [w, h];
    return (
      lengthPx > MAX_KEY_CHANGE_PX.length ||
      thicknessPx > MAX_KEY_CHANGE_PX.thickness ||
      lengthPx >= MIN_TEXT_ASPECT_RATIO * thicknessPx
    );
  });
}

function hasRedrawnText(
  textCells: TextCells,
  grid: CellGrid,
  isIncluded?: (cellIndex: number) => boolean,
): boolean {
  const isRedrawn = (index: number): boolean =>
    grid.cells[index] >= REDRAWN_CELL && isIncluded?.(index) !== false;
  return grid.changedIndices.some(index =>
    textCells.isInRun(index, MIN_REDRAWN_CELL_COUNT, isRedrawn),
  );
}

/**
 * Selects the frames whose text is read. A frame is judged when the next one replaces it,
 * because only then is it known how long it showed and what it loses.
 */
export function createSampleScheduler({
  durationMs,
  orientationChanges,
}: Project): SampleScheduler {
  const scrollMeter = createScrollMeter<Screen>();
  let current: TextCells | undefined;
  let cellChangeTimesMs = new Int32Array(0);
  let lastRequest: SampleRequest | undefined;
  /** The last change of a whole run of text, as opposed to a key, a caret or a spinner. */
  let textChangedAtMs = 0;
  let isOnlyScrolled = false;
  /** The screens since the last sample that were replaced before they became stable. */
  let briefScreens: Screen[] = [];

  function createRequests(screens: Screen[]): SampleRequest[] {
    return screens.flatMap(screen => {
      const {atMs} = screen.textCells.frame;
      if (lastRequest && lastRequest.lastShownMs >= atMs) {
        return [];
      }
      const startMs = isTextSampled() ? atMs : Math.min(atMs, textChangedAtMs);
      endLastRange(startMs);
      lastRequest = {
        ...screen,
        range: {
          startMs,
          endMs: atMs < textChangedAtMs ? screen.lastShownMs + 1 : durationMs,
        },
      };
      isOnlyScrolled = true;
      briefScreens = [];
      return lastRequest;
    });
  }

  function isTextSampled(): boolean {
    return (
      lastRequest !== undefined && lastRequest.lastShownMs >= textChangedAtMs
    );
  }

  /** A screen between two cuts can hold text of its own, unlike a frame of an animation. */
  function listFlashedScreens(): Screen[] {
    return isOnlyScrolled || briefScreens.length > MAX_FLASH_COUNT
      ? []
      : briefScreens;
  }

  function endLastRange(endMs: number): void {
    if (lastRequest) {
      lastRequest.range.endMs = Math.min(lastRequest.range.endMs, endMs);
    }
  }

  /** Finds text such as a banner over a playing video or a scroll: it came, stayed and now goes, all unread. */
  function isUnreadTextErased(
    textCells: TextCells,
    grid: CellGrid,
    atMs: number,
  ): boolean {
    const sampledAtMs = lastRequest?.lastShownMs ?? -1;
    return hasRedrawnText(
      textCells,
      grid,
      index =>
        cellChangeTimesMs[index] > sampledAtMs &&
        atMs - cellChangeTimesMs[index] >= MIN_STABLE_MS,
    );
  }

  function isSampleDue(
    textCells: TextCells,
    change: FrameChange,
    atMs: number,
    isTextChange: boolean,
  ): boolean {
    const isScrolling = getScrollMotion(change) !== undefined;
    if (atMs - textChangedAtMs < MIN_STABLE_MS) {
      return (
        isTextChange &&
        (!lastRequest ||
          (atMs - lastRequest.lastShownMs > MAX_SAMPLE_INTERVAL_MS &&
            !(isScrolling && isOnlyScrolled)) ||
          isUnreadTextErased(textCells, change.grid, atMs))
      );
    }
    if (isTextSampled()) {
      return isTextChange || atMs - textCells.frame.atMs >= MIN_PAUSE_MS;
    }
    const isFingerResting =
      isScrolling && isOnlyScrolled && !scrollMeter.hasRevealedContent();
    return !isFingerResting;
  }

  return {
    addFrame(frame, change) {
      const {atMs} = frame;
      const {grid} = change;
      const previous = current;
      const isSideways = getRotationAt(orientationChanges, atMs) % 180 !== 0;
      current = createTextCells(frame, isSideways);
      if (!previous) {
        cellChangeTimesMs = new Int32Array(grid.cells.length);
        return [];
      }
      const screen = {textCells: previous, lastShownMs: atMs - 1};
      const isScrolling = getScrollMotion(change) !== undefined;
      const isTextChange =
        canChangeText(change, isSideways) &&
        (hasRedrawnText(previous, grid) || hasRedrawnText(current, grid));
      const isDue = isSampleDue(previous, change, atMs, isTextChange);
      if (isDue) {
        scrollMeter.resetDistance();
      }
      const scrolledScreens = isTextChange
        ? scrollMeter.addChange(change, screen, isSideways)
        : [];
      const requests = createRequests(
        isDue ? [...listFlashedScreens(), screen] : scrolledScreens,
      );
      if (isTextChange && !isDue && briefScreens.length <= MAX_FLASH_COUNT) {
        briefScreens.push(screen);
      }
      if (isTextChange) {
        endLastRange(atMs);
        textChangedAtMs = atMs;
        isOnlyScrolled &&= isScrolling;
      }
      grid.changedIndices.forEach(index => (cellChangeTimesMs[index] = atMs));
      return requests;
    },
    finishSchedule: () =>
      createRequests(
        current
          ? [
              ...listFlashedScreens(),
              {textCells: current, lastShownMs: durationMs - 1},
            ]
          : [],
      ),
  };
}

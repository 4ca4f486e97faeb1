import {noop, Semaphore, sortBy} from 'es-toolkit';
import {
  AppError,
  FULL_FRAME_RECT,
  type RecognizedLine,
  type Rect,
  type RotationDegrees,
} from '../../../models';
import {toFrameRect, type CellGrid} from '../../frames/cellGrid';
import {computeDifference} from '../../frames/frameDifference';
import type {Frame} from '../../interfaces';
import {throwIfAborted} from '../../jobs/cancellation';
import type {ProjectJob} from '../../jobs/projectJob';
import {snapToFrame} from '../../video/clock';
import {
  containsPoint,
  expandRect,
  getArea,
  getCenter,
  intersectRects,
} from '../../video/rects';
import {getRotationAt, rotateRect} from '../../video/rotation';
import type {SampleRequest} from './sampleScheduler';
import {listRedrawnCells, type TextCells} from './textCells';

const MAX_CONCURRENT_CALL_COUNT = 4;
/** Enough to recognize the screen that a dialog, a toast or Back returns to. */
const READING_CACHE_SIZE = 5;
/** Completes a line of which only the top or the bottom changed. */
const BAND_MARGIN_PX = 8;
/** Separates a band that saves work from one that is nearly the frame. */
const MAX_BAND_AREA = 0.8;
/** Along a line. Separates the shortest sensitive value from a caret or an icon. */
const MIN_TEXT_CELL_COUNT = 4;

/** A frame and all of its text. */
type Reading = {
  frame: Frame;
  rotationDegrees: RotationDegrees;
  lines: Promise<RecognizedLine[]>;
};

/** How a frame differs from an earlier reading. */
type Comparison = {
  reading: Reading;
  changedCellCount: number;
  /** The full-width strip that holds all new text; undefined without any. */
  band: Rect | undefined;
};

export type SampleReader = {
  /** Resolves once recognition is queued. Requests must arrive one at a time, in time order. */
  startReading(request: SampleRequest): Promise<Pick<Reading, 'lines'>>;
  /** Drops the calls that have not started. */
  closeReader(): void;
};

function findNewTextBand(
  textCells: TextCells,
  readFrame: Frame,
  grid: CellGrid,
  isSideways: boolean,
): Rect | undefined {
  const {columnCount, rowCount} = grid;
  const getLineIndex = (cellIndex: number): number =>
    isSideways ? cellIndex % columnCount : Math.floor(cellIndex / columnCount);
  const cellIndices = listRedrawnCells(grid);
  if (isSideways) {
    cellIndices.sort(
      (first, second) => (first % columnCount) - (second % columnCount),
    );
  }
  const isNewText = (index: number): boolean =>
    textCells.hasNewStroke(index, readFrame) &&
    textCells.isInRun(index, MIN_TEXT_CELL_COUNT);
  const firstIndex = cellIndices.find(isNewText);
  const lastIndex = cellIndices.reverse().find(isNewText);
  if (firstIndex === undefined || lastIndex === undefined) {
    return undefined;
  }
  const [start, end] = [firstIndex, lastIndex].map(getLineIndex);
  return toFrameRect(
    isSideways
      ? {left: start, right: end, top: 0, bottom: rowCount - 1}
      : {left: 0, right: columnCount - 1, top: start, bottom: end},
    grid,
  );
}

/** Prefers `newLines` inside `band`. In its margin they may be cut, and only fill gaps. */
function mergeLines(
  oldLines: RecognizedLine[],
  newLines: RecognizedLine[],
  band: Rect,
): RecognizedLine[] {
  const isInBand = ({rect}: RecognizedLine): boolean =>
    getArea(intersectRects(rect, band)) > 0;
  const areAtSamePosition = (
    first: RecognizedLine,
    second: RecognizedLine,
  ): boolean =>
    containsPoint(first.rect, getCenter(second.rect)) ||
    containsPoint(second.rect, getCenter(first.rect));
  const replacedLines = oldLines.filter(isInBand);
  const addedLines = newLines.filter(
    line =>
      isInBand(line) ||
      replacedLines.some(other => areAtSamePosition(line, other)),
  );
  const keptLines = oldLines.filter(
    line =>
      !isInBand(line) &&
      !addedLines.some(other => areAtSamePosition(line, other)),
  );
  return [...keptLines, ...addedLines];
}

/** Reads only the text that differs from the most similar recent reading. */
export function createSampleReader(job: ProjectJob): SampleReader {
  const {platform, project, signal, videoPath} = job;
  const semaphore = new Semaphore(MAX_CONCURRENT_CALL_COUNT);
  let readings: Reading[] = [];
  let isClosed = false;

  async function recognizeText(
    atMs: number,
    rotationDegrees: RotationDegrees,
    region?: Rect,
  ): Promise<RecognizedLine[]> {
    await semaphore.acquire();
    try {
      throwIfAborted(signal);
      if (isClosed) {
        throw new AppError('job/cancelled', 'the sample reader is closed');
      }
      return await platform.textRecognizer.recognizeText({
        videoPath,
        atMs,
        region,
        rotationDegrees,
      });
    } finally {
      semaphore.release();
    }
  }

  async function findClosestReading(
    textCells: TextCells,
    rotationDegrees: RotationDegrees,
  ): Promise<Comparison | undefined> {
    const comparisons: Comparison[] = [];
    for (const reading of readings.filter(
      candidate => candidate.rotationDegrees === rotationDegrees,
    )) {
      await job.yieldIfDue();
      const grid = computeDifference(reading.frame, textCells.frame);
      const band = findNewTextBand(
        textCells,
        reading.frame,
        grid,
        rotationDegrees % 180 !== 0,
      );
      comparisons.push({
        reading,
        band,
        changedCellCount: grid.changedIndices.length,
      });
      if (!band) {
        break;
      }
    }
    return sortBy(comparisons, [
      ({band}) => (band ? getArea(band) : 0),
      'changedCellCount',
    ]).at(0);
  }

  return {
    async startReading({textCells, lastShownMs}) {
      const {frame} = textCells;
      const atMs = snapToFrame(lastShownMs);
      const rotationDegrees = getRotationAt(project.orientationChanges, atMs);
      const closest = await findClosestReading(textCells, rotationDegrees);
      // Outside the band no text is new, so a line is either unchanged or erased.
      const readOldLines = async (): Promise<RecognizedLine[]> =>
        ((await closest?.reading.lines) ?? []).filter(({rect}) =>
          textCells.hasLine(rect),
        );
      if (closest && !closest.band) {
        return {lines: readOldLines()};
      }
      const band = closest?.band ?? FULL_FRAME_RECT;
      const region = intersectRects(
        expandRect(
          band,
          BAND_MARGIN_PX / frame.width,
          BAND_MARGIN_PX / frame.height,
        ),
        FULL_FRAME_RECT,
      );
      const lines =
        getArea(region) > MAX_BAND_AREA
          ? recognizeText(atMs, rotationDegrees)
          : Promise.all([
              readOldLines(),
              recognizeText(atMs, rotationDegrees, region),
            ]).then(([oldLines, newLines]) =>
              sortBy(mergeLines(oldLines, newLines, band), [
                line => rotateRect(line.rect, rotationDegrees).y,
              ]),
            );
      lines.catch(noop);
      readings = [{frame, rotationDegrees, lines}, ...readings].slice(
        0,
        READING_CACHE_SIZE,
      );
      return {lines};
    },
    closeReader() {
      isClosed = true;
    },
  };
}

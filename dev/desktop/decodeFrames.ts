import type {Readable} from 'node:stream';
import type {RotationDegrees, TimeRange} from '../../models';
import {
  FRAME_RATE,
  getFrameIndexRange,
  snapToFrame,
} from '../../services/video/clock';
import {probeVideo} from './probeVideo';

/** Clockwise. */
export const ROTATION_FILTERS: Record<RotationDegrees, string> = {
  0: 'null',
  90: 'transpose=clock',
  180: 'hflip,vflip',
  270: 'transpose=cclock',
};

export function getSingleFrameRange(atMs: number): TimeRange {
  const startMs = snapToFrame(atMs);
  return {startMs, endMs: startMs + 1};
}

/**
 * Returns the FFmpeg arguments, without the output, that decode each clock frame in
 * `range` and apply `filters` to it.
 */
export async function getDecodeArguments(
  videoPath: string,
  range: TimeRange,
  filters: string[],
): Promise<string[]> {
  const {keyframeTimesMs} = await probeVideo(videoPath);
  const {startIndex, endIndex} = getFrameIndexRange(range);
  const seekMs = keyframeTimesMs
    .slice(1)
    .findLast(timeMs => timeMs <= range.startMs);
  const clockFilters = [
    // The last source frame stays on screen until the end of the range.
    'tpad=stop=-1:stop_mode=clone',
    'settb=AVTB',
    // Moves each source frame to the first clock frame that is not earlier than it.
    `setpts=ceil(floor(T*1000+0.0001)*${FRAME_RATE}/1000)/${FRAME_RATE}/TB`,
    `fps=${FRAME_RATE}:start_time=${startIndex / FRAME_RATE}`,
  ];
  return [
    ['-v', 'error', '-xerror', '-nostdin', '-copyts'],
    seekMs === undefined
      ? []
      : ['-noaccurate_seek', '-ss', `${Math.ceil(seekMs)}ms`],
    ['-i', videoPath, '-map', '0:v:0'],
    ['-vf', [...clockFilters, ...filters].join(',')],
    ['-fps_mode', 'passthrough', '-frames:v', String(endIndex - startIndex)],
  ].flat();
}

/** Splits raw video into frames of `frameSizeBytes`. */
export async function* splitRawFrames(
  stream: Readable,
  frameSizeBytes: number,
): AsyncGenerator<Uint8Array> {
  let frame = new Uint8Array(frameSizeBytes);
  let filledBytes = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    for (let offset = 0; offset < chunk.length; ) {
      const copiedBytes = chunk.copy(frame, filledBytes, offset);
      offset += copiedBytes;
      filledBytes += copiedBytes;
      if (filledBytes === frameSizeBytes) {
        yield frame;
        frame = new Uint8Array(frameSizeBytes);
        filledBytes = 0;
      }
    }
  }
}

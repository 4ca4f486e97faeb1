import {noop} from 'es-toolkit';
import {
  FRAME_BATCH_SIZE,
  FRAME_LONG_SIDE_PX,
  type Frame,
  type FrameReader,
} from '../../services/interfaces';
import {getFrameIndexRange, getFrameTimeMs} from '../../services/video/clock';
import {scaleToLongSide} from '../../services/video/rects';
import {startProcess} from './childProcess';
import {getDecodeArguments, splitRawFrames} from './decodeFrames';
import {probeVideo} from './probeVideo';

export const desktopFrameReader: FrameReader = {
  async readMetadata(videoPath) {
    const {durationMs, width, height, hasAudio} = await probeVideo(videoPath);
    return {durationMs, width, height, hasAudio};
  },

  async openStream(videoPath, range) {
    const {width, height} = scaleToLongSide(
      await probeVideo(videoPath),
      FRAME_LONG_SIDE_PX,
    );
    const decodeArguments = await getDecodeArguments(videoPath, range, [
      `scale=${width}:${height}:flags=area:out_range=full`,
      'format=gray',
      "lut=c0='max(1,floor(val/2))'",
    ]);
    const {child, completion} = startProcess(
      'ffmpeg',
      [...decodeArguments, '-f', 'rawvideo', '-'],
      {errorCode: 'video/unreadable'},
    );
    const rawFrames = splitRawFrames(child.stdout, width * height);
    // Reading starts now: Node discards the unread output of a process that has exited.
    let nextRawFrame = rawFrames.next();
    let frameIndex = getFrameIndexRange(range).startIndex;
    let previousLuma: Uint8Array | undefined;

    return {
      async readBatch() {
        const frames: Frame[] = [];
        while (frames.length < FRAME_BATCH_SIZE) {
          const {done, value: luma} = await nextRawFrame;
          if (done) {
            await completion;
            break;
          }
          nextRawFrame = rawFrames.next();
          if (!previousLuma || Buffer.compare(luma, previousLuma) !== 0) {
            frames.push({
              atMs: getFrameTimeMs(frameIndex),
              width,
              height,
              luma,
            });
          }
          previousLuma = luma;
          frameIndex++;
        }
        return frames;
      },
      async close() {
        child.kill('SIGKILL');
        await rawFrames.return(undefined);
        await completion.catch(noop);
      },
    };
  },
};

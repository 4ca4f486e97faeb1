import NativeFrameReader from '../../specs/NativeFrameReader';
import {
  FRAME_BATCH_SIZE,
  FRAME_LONG_SIDE_PX,
  type FrameReader,
} from '../interfaces';
import {awaitNative} from './callNative';

export const frameReader: FrameReader = {
  readMetadata: videoPath =>
    awaitNative(NativeFrameReader.readMetadata(videoPath), 'video/unreadable'),
  async openStream(videoPath, {startMs, endMs}) {
    const {streamId, width, height} = await awaitNative(
      NativeFrameReader.openStream(
        videoPath,
        startMs,
        endMs,
        FRAME_LONG_SIDE_PX,
      ),
      'video/unreadable',
    );
    const encoder = new TextEncoder();
    return {
      async readBatch() {
        const frames = await awaitNative(
          NativeFrameReader.readBatch(streamId, FRAME_BATCH_SIZE),
          'video/unreadable',
        );
        return frames.map(({atMs, luma}) => ({
          atMs,
          width,
          height,
          luma: encoder.encode(luma),
        }));
      },
      close: () => NativeFrameReader.closeStream(streamId),
    };
  },
};

import {pipeline} from 'node:stream/promises';
import {isEqual} from 'es-toolkit';
import {
  FULL_FRAME_RECT,
  type MaskRegion,
  type Rect,
  type RenderPlan,
  type Size,
} from '../../../models';
import type {TaskOptions} from '../../../services/interfaces';
import {throwIfAborted} from '../../../services/jobs/cancellation';
import {
  getFrameIndexRange,
  getFrameTimeMs,
} from '../../../services/video/clock';
import {interpolateCrop} from '../../../services/video/interpolateCrop';
import {containsTime} from '../../../services/video/timeRanges';
import {startProcess} from '../childProcess';
import {getDecodeArguments, splitRawFrames} from '../decodeFrames';
import {probeVideo} from '../probeVideo';
import {drawLayer} from './drawLayer';
import {drawMasks} from './drawMasks';
import {drawWholePlane} from './drawWholePlane';
import {getEncoderArguments} from './encoderArguments';
import {convertColorToYuv, getYuvPlanes, getYuvSizeBytes} from './planes';

/** What the plan prescribes for one frame. */
type FrameLayout = {maskRegions: MaskRegion[]; cropRects: Rect[]};

type ComposedFrame = {
  sourceFrame: Uint8Array;
  layout: FrameLayout;
  outputFrame: Uint8Array;
};

function getFrameLayout(plan: RenderPlan, timeMs: number): FrameLayout {
  return {
    maskRegions: plan.maskRegions.filter(region =>
      containsTime(region, timeMs),
    ),
    cropRects: plan.layers.map(layer =>
      interpolateCrop(layer.cropKeyframes, timeMs),
    ),
  };
}

async function composeFrame(
  plan: RenderPlan,
  sourceSize: Size,
  sourceFrame: Uint8Array,
  layout: FrameLayout,
): Promise<ComposedFrame> {
  const sourcePlanes = getYuvPlanes(sourceFrame.slice(), sourceSize);
  drawMasks(sourcePlanes, layout.maskRegions);
  const outputFrame = Buffer.alloc(getYuvSizeBytes(plan));
  const background = convertColorToYuv(plan.backgroundColor);
  await Promise.all(
    getYuvPlanes(outputFrame, plan).map(async (canvas, planeIndex) => {
      const source = sourcePlanes[planeIndex];
      canvas.samples.fill(background[planeIndex]);
      for (const [layerIndex, {targetRect}] of plan.layers.entries()) {
        const cropRect = layout.cropRects[layerIndex];
        if (isEqual(cropRect, FULL_FRAME_RECT)) {
          await drawWholePlane(source, canvas, targetRect);
        } else {
          drawLayer(source, cropRect, canvas, targetRect);
        }
      }
    }),
  );
  return {sourceFrame, layout, outputFrame};
}

/** One FFmpeg process decodes, this one masks and composes, and another FFmpeg process encodes. */
export async function renderVideo(
  plan: RenderPlan,
  {signal, onProgress}: TaskOptions,
): Promise<void> {
  const source = await probeVideo(plan.sourcePath);
  const {startIndex, endIndex} = getFrameIndexRange(plan);
  const decodeArguments = await getDecodeArguments(plan.sourcePath, plan, [
    'scale=out_color_matrix=bt709:out_range=limited',
    'format=yuv420p',
  ]);
  throwIfAborted(signal);
  const decoder = startProcess(
    'ffmpeg',
    [...decodeArguments, '-f', 'rawvideo', '-'],
    {errorCode: 'video/unreadable', signal},
  );
  const encoder = startProcess(
    'ffmpeg',
    getEncoderArguments(plan, source.audioTrackCount),
    {errorCode: 'export/failed', signal},
  );

  async function* generateOutputFrames(): AsyncGenerator<Uint8Array> {
    const sourceFrames = splitRawFrames(
      decoder.child.stdout,
      getYuvSizeBytes(source),
    );
    let frameIndex = startIndex;
    let composed: ComposedFrame | undefined;
    for await (const sourceFrame of sourceFrames) {
      const layout = getFrameLayout(plan, getFrameTimeMs(frameIndex));
      if (
        !composed ||
        !isEqual(layout, composed.layout) ||
        Buffer.compare(sourceFrame, composed.sourceFrame) !== 0
      ) {
        composed = await composeFrame(plan, source, sourceFrame, layout);
      }
      yield composed.outputFrame;
      frameIndex++;
      onProgress((frameIndex - startIndex) / (endIndex - startIndex));
    }
    await decoder.completion;
  }

  try {
    await pipeline(generateOutputFrames(), encoder.child.stdin);
    await encoder.completion;
  } catch (error) {
    decoder.child.kill('SIGKILL');
    decoder.child.stdout.destroy();
    // A broken pipe hides the cause, which the encoder's exit reports.
    await encoder.completion;
    throw error;
  }
}

import sharp from 'sharp';
import {
  FULL_FRAME_RECT,
  type Highlight,
  type Size,
  type StillImagePlan,
} from '../../../models';
import {
  mapToRegion,
  toNormalizedRect,
  toPixelRect,
} from '../../../services/video/rects';
import {rotateRect, rotateSize} from '../../../services/video/rotation';
import {containsTime} from '../../../services/video/timeRanges';
import {runProcess} from '../childProcess';
import {getDecodeArguments, getSingleFrameRange} from '../decodeFrames';
import {probeVideo} from '../probeVideo';
import {drawMasks} from './drawMasks';
import {getRgbPlanes} from './planes';

const JPEG_QUALITY = 85;

async function decodeRgbFrame(
  videoPath: string,
  atMs: number,
): Promise<Buffer> {
  const decodeArguments = await getDecodeArguments(
    videoPath,
    getSingleFrameRange(atMs),
    ['scale=flags=bilinear+accurate_rnd+full_chroma_int', 'format=rgb24'],
  );
  return runProcess('ffmpeg', [...decodeArguments, '-f', 'rawvideo', '-'], {
    errorCode: 'video/unreadable',
  });
}

function scaleDownToWidth({width, height}: Size, maxWidthPx: number): Size {
  const scale = Math.min(1, maxWidthPx / width);
  return {
    width: Math.round(width * scale),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** `highlight.rect` is normalized to the output image. */
function createHighlightSvg(
  {rect, color, lineWidthPx, cornerRadiusPx, fillOpacity}: Highlight,
  {width, height}: Size,
): Buffer {
  return Buffer.from(
    `<svg width="${width}" height="${height}"><rect
      x="${rect.x * width}" y="${rect.y * height}"
      width="${rect.w * width}" height="${rect.h * height}"
      rx="${cornerRadiusPx}" fill="${color}" fill-opacity="${fillOpacity}"
      stroke="${color}" stroke-width="${lineWidthPx}"/></svg>`,
  );
}

export async function renderStillImage(plan: StillImagePlan): Promise<Size> {
  const {sourcePath, atMs, highlight, rotationDegrees} = plan;
  const {width, height} = await probeVideo(sourcePath);
  const sourceSize = {width, height};
  const frame = await decodeRgbFrame(sourcePath, atMs);
  drawMasks(
    getRgbPlanes(frame, sourceSize),
    plan.maskRegions.filter(region => containsTime(region, atMs)),
  );
  // sharp rotates before it crops, so both rects are rotated too.
  const rotatedSize = rotateSize(sourceSize, rotationDegrees);
  const crop = toPixelRect(
    rotateRect(plan.cropRect ?? FULL_FRAME_RECT, rotationDegrees),
    rotatedSize,
  );
  const outputSize = scaleDownToWidth(
    {width: crop.w, height: crop.h},
    plan.maxWidthPx,
  );
  const image = sharp(frame, {raw: {...sourceSize, channels: 3}})
    .rotate(rotationDegrees)
    .extract({left: crop.x, top: crop.y, width: crop.w, height: crop.h})
    .resize({...outputSize, fit: 'fill'});
  if (highlight) {
    const rect = mapToRegion(
      rotateRect(highlight.rect, rotationDegrees),
      toNormalizedRect(crop, rotatedSize),
    );
    image.composite([
      {input: createHighlightSvg({...highlight, rect}, outputSize)},
    ]);
  }
  await image
    .removeAlpha()
    .toFormat(
      plan.format,
      plan.format === 'jpeg' ? {quality: JPEG_QUALITY} : {},
    )
    .toFile(plan.outputPath);
  return outputSize;
}

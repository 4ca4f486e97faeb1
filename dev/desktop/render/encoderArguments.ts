import {range} from 'es-toolkit';
import type {RenderPlan} from '../../../models';
import {FRAME_RATE, getFrameIndexRange} from '../../../services/video/clock';

const SAMPLE_RATE = 48000;

function getAudioArguments(plan: RenderPlan, trackCount: number): string[] {
  const {startIndex, endIndex} = getFrameIndexRange(plan);
  const trackIndices = range(trackCount);
  // Silence fills late starts and gaps, so that a sample's position is its source time.
  const alignedTracks = trackIndices.map(
    index =>
      `[1:a:${index}]aresample=${SAMPLE_RATE}:async=1:min_hard_comp=0.01:first_pts=0,aformat=channel_layouts=stereo[track${index}]`,
  );
  const mixFilters = [
    `amix=inputs=${trackCount}:normalize=0`,
    'apad',
    `atrim=start=${startIndex / FRAME_RATE}:end=${endIndex / FRAME_RATE}`,
    // `enable` is evaluated once per audio frame, so each frame is cut to 1 ms.
    `asetnsamples=n=${SAMPLE_RATE / 1000}:p=0`,
    ...plan.mutedRanges.map(
      ({startMs, endMs}) =>
        `volume=0:enable='between(t,${(startMs - 1) / 1000},${endMs / 1000})'`,
    ),
    'asetpts=PTS-STARTPTS',
  ];
  const mixInputs = trackIndices.map(index => `[track${index}]`).join('');
  const graph = [...alignedTracks, `${mixInputs}${mixFilters.join(',')}[mix]`];
  return ['-filter_complex', graph.join(';'), '-map', '[mix]', '-c:a', 'aac'];
}

/** Returns the FFmpeg arguments that encode `yuv420p` frames from stdin, with the source's audio. */
export function getEncoderArguments(
  plan: RenderPlan,
  audioTrackCount: number,
): string[] {
  const hasAudio = plan.isAudioIncluded && audioTrackCount > 0;
  return [
    ['-v', 'error', '-copyts', '-f', 'rawvideo', '-pix_fmt', 'yuv420p'],
    ['-s', `${plan.width}x${plan.height}`, '-r', `${FRAME_RATE}`, '-i', '-'],
    hasAudio ? ['-i', plan.sourcePath] : [],
    ['-map', '0:v', '-c:v', 'libx264', '-preset', 'superfast', '-crf', '23'],
    [
      '-colorspace',
      'bt709',
      '-color_primaries',
      'bt709',
      '-color_trc',
      'bt709',
    ],
    hasAudio ? getAudioArguments(plan, audioTrackCount) : [],
    ['-map_metadata', '-1', '-map_chapters', '-1', '-fflags', '+bitexact'],
    ['-movflags', '+faststart', '-f', 'mp4', '-y', plan.outputPath],
  ].flat();
}

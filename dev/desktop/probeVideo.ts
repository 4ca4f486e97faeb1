import {stat} from 'node:fs/promises';
import {AppError} from '../../models';
import type {VideoMetadata} from '../../services/interfaces';
import {runProcess} from './childProcess';

export type VideoProbe = VideoMetadata & {
  audioTrackCount: number;
  keyframeTimesMs: number[];
};

type ProbeOutput = {
  format: {format_name: string; duration?: string};
  streams: {
    index: number;
    codec_type: string;
    width: number;
    height: number;
    side_data_list?: {rotation?: number}[];
  }[];
  packets: {stream_index: number; pts_time: string; flags: string}[];
};

const PROBE_ENTRIES =
  'format=format_name,duration:stream=index,codec_type,width,height:stream_side_data=rotation:packet=stream_index,pts_time,flags';

const probesByFileVersion = new Map<string, Promise<VideoProbe>>();

async function runProbe(videoPath: string): Promise<VideoProbe> {
  // `-f mp4` accepts only the container that a phone records.
  const output = await runProcess(
    'ffprobe',
    [
      '-v',
      'error',
      '-f',
      'mp4',
      '-show_entries',
      PROBE_ENTRIES,
      '-of',
      'json=compact=1',
      videoPath,
    ],
    {
      errorCode: 'video/unreadable',
    },
  );
  const {format, streams, packets}: ProbeOutput = JSON.parse(output.toString());
  const video = streams.find(stream => stream.codec_type === 'video');
  const durationMs = Math.floor(Number(format.duration) * 1000);
  const keyframeTimesMs = packets
    .filter(
      packet =>
        packet.stream_index === video?.index && packet.flags.startsWith('K'),
    )
    .map(packet => Number(packet.pts_time) * 1000);
  if (!video || keyframeTimesMs.length === 0 || !(durationMs > 0)) {
    throw new AppError('video/unreadable', `${videoPath} has no video frame`);
  }
  const isSideways = video.side_data_list?.some(
    ({rotation = 0}) => rotation % 180 !== 0,
  );
  const audioTrackCount = streams.filter(
    stream => stream.codec_type === 'audio',
  ).length;
  return {
    durationMs,
    width: isSideways ? video.height : video.width,
    height: isSideways ? video.width : video.height,
    hasAudio: audioTrackCount > 0,
    audioTrackCount,
    keyframeTimesMs,
  };
}

export async function probeVideo(videoPath: string): Promise<VideoProbe> {
  const {mtimeMs, size} = await stat(videoPath).catch(() => {
    throw new AppError('video/missing', `${videoPath} does not exist`);
  });
  const fileVersion = `${videoPath}:${mtimeMs}:${size}`;
  const probe = probesByFileVersion.get(fileVersion) ?? runProbe(videoPath);
  probesByFileVersion.set(fileVersion, probe);
  return probe;
}

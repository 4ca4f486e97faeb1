import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {SpokenSegment} from '../../models';

export const RECORDINGS_DIRECTORY = join(__dirname, 'recordings');

export function listSampleNames(): string[] {
  return readdirSync(RECORDINGS_DIRECTORY);
}

export function getSampleVideoPath(sampleName: string): string {
  return join(RECORDINGS_DIRECTORY, sampleName, 'recording.mp4');
}

/** Empty for a sample without narration. */
export function readSampleTranscript(sampleName: string): SpokenSegment[] {
  const path = join(RECORDINGS_DIRECTORY, sampleName, 'transcript.json');
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : [];
}

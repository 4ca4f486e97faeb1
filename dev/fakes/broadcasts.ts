import type {FileSystem} from '../../services/interfaces';
import {CANNED_METADATA} from './cannedRecording';

export type WriteRecording = (
  outputPath: string,
  hasMic: boolean,
) => Promise<void>;

export type BroadcastOptions = {
  hasMic?: boolean;
  hasSidecar?: boolean;
  durationMs?: number;
};

let lastTimestampMs = 0;

export function createBroadcastName(): string {
  lastTimestampMs = Math.max(Date.now(), lastTimestampMs + 1);
  return `broadcast-${lastTimestampMs}`;
}

export function getInboxDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/inbox`;
}

/** Writes what the broadcast extension leaves in the inbox, and returns the entry's name. */
export async function writeBroadcast(
  fileSystem: FileSystem,
  writeRecording: WriteRecording,
  {
    hasMic = false,
    hasSidecar = true,
    durationMs = CANNED_METADATA.durationMs,
  }: BroadcastOptions = {},
): Promise<string> {
  const name = createBroadcastName();
  const directory = getInboxDirectory(fileSystem);
  await fileSystem.createDirectory(directory);
  await writeRecording(`${directory}/${name}.mp4`, hasMic);
  if (hasSidecar) {
    const sidecar = {
      startedAt: new Date(Date.now() - durationMs),
      endedAt: new Date(),
      hasMic,
    };
    await fileSystem.writeText(
      `${directory}/${name}.json`,
      JSON.stringify(sidecar),
    );
  }
  return name;
}

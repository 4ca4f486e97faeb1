import {delay} from 'es-toolkit';
import {
  broadcastSidecarSchema,
  type BroadcastSidecar,
  type InboxVideo,
} from '../../models';
import type {BroadcastInbox, FileSystem, InboxListing} from '../interfaces';
import {decodeRecord} from '../storage/recordCodec';

const FILE_NAME_PATTERN = /^(broadcast-\d[\w.:+-]*)\.(mp4|json)$/;

/** A video whose size is constant for this long is no longer being written. */
const GROWTH_WINDOW_MS = 2000;

/** The inbox that the broadcast extension or the capture service writes into. */
export function createDirectoryInbox(
  fileSystem: FileSystem,
  getDirectory: () => string,
  waitForDuration: (durationMs: number) => Promise<void> = delay,
): BroadcastInbox {
  const getVideoPath = (name: string): string =>
    `${getDirectory()}/${name}.mp4`;
  const getSidecarPath = (name: string): string =>
    `${getDirectory()}/${name}.json`;

  async function listVideos(): Promise<InboxVideo[]> {
    const entries = await fileSystem.listDirectory(getDirectory());
    return entries.flatMap(
      ({name: fileName, isDirectory, sizeBytes, modifiedAtMs}) => {
        const [, name, extension] = FILE_NAME_PATTERN.exec(fileName) ?? [];
        return extension === 'mp4' && !isDirectory
          ? {name, videoPath: getVideoPath(name), sizeBytes, modifiedAtMs}
          : [];
      },
    );
  }

  async function listStableVideos(): Promise<InboxVideo[]> {
    const initialVideos = await listVideos();
    if (
      initialVideos.every(
        video => Date.now() - video.modifiedAtMs >= GROWTH_WINDOW_MS,
      )
    ) {
      return initialVideos;
    }
    await waitForDuration(GROWTH_WINDOW_MS);
    const initialSizes = new Map(
      initialVideos.map(video => [video.name, video.sizeBytes]),
    );
    return (await listVideos()).filter(
      video => video.sizeBytes === initialSizes.get(video.name),
    );
  }

  async function readSidecar(
    name: string,
  ): Promise<BroadcastSidecar | undefined> {
    // A missing file and one that is not UTF-8 both reject.
    const json = await fileSystem
      .readText(getSidecarPath(name))
      .catch(() => '');
    return decodeRecord(broadcastSidecarSchema, json);
  }

  return {
    async listEntries() {
      const listing: InboxListing = {broadcasts: [], interruptedVideos: []};
      const videos = await listStableVideos();
      videos.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);
      for (const video of videos) {
        const sidecar = await readSidecar(video.name);
        if (sidecar && video.sizeBytes > 0) {
          listing.broadcasts.push({...video, sidecar});
        } else {
          listing.interruptedVideos.push(video);
        }
      }
      return listing;
    },
    writeSidecar: (name, sidecar) =>
      fileSystem.writeText(getSidecarPath(name), JSON.stringify(sidecar)),
    moveVideo: (name, destinationPath) =>
      fileSystem.movePath(getVideoPath(name), destinationPath),
    async deleteEntry(name) {
      await fileSystem.deletePath(getVideoPath(name));
      await fileSystem.deletePath(getSidecarPath(name));
    },
    async deleteOrphanSidecars() {
      for (const entry of await fileSystem.listDirectory(getDirectory())) {
        const [, name, extension] = FILE_NAME_PATTERN.exec(entry.name) ?? [];
        if (
          extension === 'json' &&
          !(await fileSystem.exists(getVideoPath(name)))
        ) {
          await fileSystem.deletePath(entry.path);
        }
      }
    },
  };
}

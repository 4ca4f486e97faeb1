import type {Broadcast, BroadcastSidecar, InboxVideo} from '../../models';

export type InboxListing = {
  /** Finished videos with a valid sidecar, oldest first. */
  broadcasts: Broadcast[];
  /** Videos that stopped growing and are empty or have no valid sidecar. */
  interruptedVideos: InboxVideo[];
};

export interface BroadcastInbox {
  /** Omits videos that are still growing. */
  listEntries(): Promise<InboxListing>;
  writeSidecar(name: string, sidecar: BroadcastSidecar): Promise<void>;
  moveVideo(name: string, destinationPath: string): Promise<void>;
  /** Deletes the video and the sidecar, whichever exist. */
  deleteEntry(name: string): Promise<void>;
  /** Deletes each sidecar that has no video. */
  deleteOrphanSidecars(): Promise<void>;
}

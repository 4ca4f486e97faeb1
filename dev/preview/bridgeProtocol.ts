import type {ErrorCode, SpokenSegment} from '../../models';

export const BRIDGE_ROUTE = '/bridge';
export const FILES_ROUTE = '/files';

/** `workspace` names the subdirectory of the server's data directory that the call is confined to. */
export type BridgeRequest = {
  workspace: string;
  method: string;
  args: unknown[];
};

/** A response is JSON Lines: any number of progress messages, then a result or an error. */
export type BridgeMessage =
  | {type: 'progress'; fraction: number}
  | {type: 'result'; value: unknown}
  | {type: 'error'; code: ErrorCode; message: string};

export type WorkspaceInfo = {
  dataDirectory: string;
  missingPrograms: string[];
  storeEntries: [string, string][];
  /** The transcript of the narrated sample. */
  transcript: SpokenSegment[];
};

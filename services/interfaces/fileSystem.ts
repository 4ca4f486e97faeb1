export type FileEntry = {
  name: string;
  path: string;
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAtMs: number;
};

/** Paths are absolute. A write to a full volume rejects with `storage/full`. */
export interface FileSystem {
  /** Private to the app and excluded from backups. */
  readonly dataDirectory: string;
  /** Returns the URI that image and video components load `path` from. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  /** Returns no entries when `path` does not exist. */
  listDirectory(path: string): Promise<FileEntry[]>;
  /** Creates missing parents too. */
  createDirectory(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Moves a file or a directory. `destinationPath` must not exist. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes recursively. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Empties the cache and temporary directories, where libraries leave copies. */
  clearCaches(): Promise<void>;
}

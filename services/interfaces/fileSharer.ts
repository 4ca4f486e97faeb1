export interface FileSharer {
  /** Opens the system share sheet. Dismissing it is not an error. */
  shareFiles(paths: string[]): Promise<void>;
  /** Copies the file to a location that the user chooses. Returns false on cancellation. */
  saveFile(path: string): Promise<boolean>;
}

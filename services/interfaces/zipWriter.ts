export interface ZipWriter {
  /** Archives the content of `sourceDirectory`, with entry names relative to it. */
  writeZip(sourceDirectory: string, outputPath: string): Promise<void>;
}

import type {ServiceContext} from '../serviceContext';

/** True when the file at the relative `videoPath` exists and is not empty. */
export async function hasVideoData(
  {platform: {fileSystem}, storage}: ServiceContext,
  videoPath: string,
): Promise<boolean> {
  const path = storage.files.resolvePath(videoPath);
  return (
    (await fileSystem.exists(path)) && (await fileSystem.getFileSize(path)) > 0
  );
}

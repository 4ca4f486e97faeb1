import {findExecutable} from './childProcess';
import {findChromium} from './chromium';

/** Names the programs that the desktop adapters need and PATH lacks. */
export function listMissingPrograms(): string[] {
  const pathsByProgram = {
    FFmpeg: findExecutable(['ffmpeg']) && findExecutable(['ffprobe']),
    Tesseract: findExecutable(['tesseract']),
    Chromium: findChromium(),
  };
  return Object.entries(pathsByProgram).flatMap(([program, path]) =>
    path ? [] : program,
  );
}

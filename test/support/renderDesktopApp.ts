import {copyFile} from 'node:fs/promises';
import {join} from 'node:path';
import {screen, waitFor} from '@testing-library/react-native';
import {createDesktopAdapters} from '../../dev/desktop';
import {CANNED_SCREEN_DURATION_MS} from '../../dev/fakes/cannedRecording';
import {CANNED_VIDEO_PATH, createTemporaryDirectory} from './desktop';
import {runFfmpeg} from './media';
import {openTab, pressButton, pressByRole, renderApp} from './renderApp';

/** The first three canned screens: two taps, an e-mail on the first and a phone number on the third. */
const RECORDING_DURATION_MS = 3 * CANNED_SCREEN_DURATION_MS;

// Real processing and a real 1080p render take minutes on a busy machine.
jest.setTimeout(600000);

/** The canned video has no audio track, and processing transcribes only a video that has one. */
function createNarratedVideo() {
  const path = join(createTemporaryDirectory(), 'narrated.mp4');
  runFfmpeg(
    ['-i', CANNED_VIDEO_PATH],
    ['-f', 'lavfi', '-i', 'sine'],
    [
      '-t',
      `${RECORDING_DURATION_MS}ms`,
      '-preset',
      'superfast',
      '-crf',
      '18',
      path,
    ],
  );
  return path;
}

/**
 * Renders the app over the desktop adapters and records the canned video with narration, as a
 * user would. Resolves on Project Detail, after real decoding and text recognition.
 */
export async function recordWithDesktopApp() {
  const capturedVideoPath = createNarratedVideo();
  const app = await renderApp({
    adapters: createDesktopAdapters(createTemporaryDirectory()),
    writeRecording: path => copyFile(capturedVideoPath, path),
  });
  const {fakes, user, waitUntilIdle} = app;
  await openTab('Record');
  await pressByRole('switch', 'Microphone narration');
  await pressButton('Record in app');
  await pressButton('Stop recording');
  await screen.findByRole('button', {name: 'Project options'});
  await waitUntilIdle();
  const [project] = app.services.storage.projects.listProjects();
  if (project.status !== 'ready') {
    throw new Error(
      `status must be ready, received ${project.status}: ${project.errorMessage}`,
    );
  }

  return {
    ...app,
    project,
    capturedVideoPath,
    /** Starts on Project Detail. Returns the paths that the share sheet receives. */
    async exportFormat(formatName: string, promptAnswer?: string) {
      await pressButton('Export');
      await user.press(await screen.findByRole('checkbox', {checked: true}));
      await pressByRole('checkbox', formatName);
      await pressButton('Export 1 file');
      if (promptAnswer) {
        await pressButton(promptAnswer);
      }
      await waitUntilIdle();
      await waitFor(() => expect(fakes.calls.sharedPaths).toHaveLength(1));
      return fakes.calls.sharedPaths[0];
    },
  };
}

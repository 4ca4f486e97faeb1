import type {StopReason} from '../../models';
import {createDirectoryInbox} from '../../services/capture/directoryInbox';
import type {
  NotificationTarget,
  PlatformServices,
} from '../../services/interfaces';
import {applyBehaviors} from './applyBehaviors';
import {
  getInboxDirectory,
  writeBroadcast,
  type BroadcastOptions,
  type WriteRecording,
} from './broadcasts';
import {createCallLog, type CallLog} from './callLog';
import {CANNED_VIDEO_CONTENT} from './cannedRecording';
import {createFakeCaptureService} from './captureService';
import {createFakeState, type FakeState} from './fakeState';
import {createFakeMediaServices, type WriteScreenImage} from './mediaServices';
import {createMemoryFileSystem} from './memoryFileSystem';
import {createMemoryKeyValueStore} from './memoryKeyValueStore';
import {createFakeSystem} from './systemServices';

export type FakePlatformOptions = {
  state?: Partial<FakeState>;
  /** Implementations that replace the canned ones. They obey `state.behaviors` too. */
  adapters?: Partial<PlatformServices>;
  /** Writes the video that a recording or a broadcast yields. */
  writeRecording?: WriteRecording;
  writeScreenImage?: WriteScreenImage;
};

export type FakePlatform = {
  platform: PlatformServices;
  state: FakeState;
  calls: CallLog;
  /** Leaves a broadcast in the inbox and returns its name. */
  addBroadcast(options?: BroadcastOptions): Promise<string>;
  interruptRecording(stopReason: StopReason): void;
  setForeground(isForeground: boolean): void;
  pressNotification(target: NotificationTarget): void;
};

export function createFakePlatform(
  options: FakePlatformOptions = {},
): FakePlatform {
  const state = createFakeState(options.state);
  const calls = createCallLog();
  const fileSystem =
    options.adapters?.fileSystem ?? createMemoryFileSystem(state);
  const {
    writeRecording = path => fileSystem.writeText(path, CANNED_VIDEO_CONTENT),
    writeScreenImage = (path, screenIndex) =>
      fileSystem.writeText(path, `image of screen ${screenIndex}`),
  } = options;
  const addBroadcast: FakePlatform['addBroadcast'] = broadcastOptions =>
    writeBroadcast(fileSystem, writeRecording, broadcastOptions);
  const {interruptRecording, ...captureService} = createFakeCaptureService(
    state,
    calls,
    writeRecording,
    addBroadcast,
  );
  const {
    services: systemServices,
    setForeground,
    pressNotification,
  } = createFakeSystem(state, calls);
  const platform: PlatformServices = {
    ...systemServices,
    ...createFakeMediaServices(state, calls, fileSystem, writeScreenImage),
    captureService,
    fileSystem,
    keyValueStore: createMemoryKeyValueStore(state),
    // A fake broadcast is complete when it appears, so the growth check need not wait.
    broadcastInbox: createDirectoryInbox(
      fileSystem,
      () => getInboxDirectory(fileSystem),
      () => Promise.resolve(),
    ),
    ...options.adapters,
  };
  return {
    platform: applyBehaviors(platform, state),
    state,
    calls,
    addBroadcast,
    interruptRecording,
    setForeground,
    pressNotification,
  };
}

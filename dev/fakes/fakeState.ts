import type {SpokenSegment} from '../../models';
import type {
  CaptureAvailability,
  PermissionName,
  PermissionStatus,
} from '../../services/interfaces';
import {CANNED_TRANSCRIPT} from './cannedRecording';

export const FAKE_SERVICE_NAMES = [
  'captureService',
  'broadcastInbox',
  'transcriber',
  'frameReader',
  'textRecognizer',
  'wordingRefiner',
  'videoExporter',
  'pdfWriter',
  'zipWriter',
  'fileSharer',
] as const;

export type FakeServiceName = (typeof FAKE_SERVICE_NAMES)[number];

export const FAKE_BEHAVIORS = [
  'normal',
  'slow',
  'unavailable',
  'refusing',
] as const;

export type FakeBehavior = (typeof FAKE_BEHAVIORS)[number];

/** The simulated device. Assign to it at any time; the fakes read it on every call. */
export type FakeState = {
  /** A service without an entry behaves normally. */
  behaviors: Partial<Record<FakeServiceName, FakeBehavior>>;
  slowDelayMs: number;
  freeBytes: number;
  /** While true, the in-memory stores reject every write. */
  isStorageFull: boolean;
  canCaptureScreen: boolean;
  captureAvailability: CaptureAvailability;
  permissions: Record<PermissionName, PermissionStatus>;
  /** The status after the user answers a permission prompt. */
  permissionAnswer: PermissionStatus;
  languageTags: string[];
  regionCode: string;
  transcript: SpokenSegment[];
};

export function createFakeState(overrides: Partial<FakeState> = {}): FakeState {
  return {
    slowDelayMs: 3000,
    freeBytes: 41.2e9,
    isStorageFull: false,
    canCaptureScreen: true,
    captureAvailability: 'available',
    permissions: {microphone: 'granted', photos: 'granted'},
    permissionAnswer: 'granted',
    languageTags: ['en-US'],
    regionCode: 'US',
    transcript: CANNED_TRANSCRIPT,
    ...overrides,
    behaviors: {wordingRefiner: 'unavailable', ...overrides.behaviors},
  };
}

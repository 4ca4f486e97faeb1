import type {AppLifecycle} from './appLifecycle';
import type {BroadcastInbox} from './broadcastInbox';
import type {CaptureService} from './captureService';
import type {DeviceInfo} from './deviceInfo';
import type {FileSharer} from './fileSharer';
import type {FileSystem} from './fileSystem';
import type {FrameReader} from './frameReader';
import type {Haptics} from './haptics';
import type {KeyValueStore} from './keyValueStore';
import type {Notifier} from './notifier';
import type {PdfWriter} from './pdfWriter';
import type {Permissions} from './permissions';
import type {TextRecognizer} from './textRecognizer';
import type {Transcriber} from './transcriber';
import type {VideoExporter} from './videoExporter';
import type {WordingRefiner} from './wordingRefiner';
import type {ZipWriter} from './zipWriter';

/** Every device capability. The entry point chooses the implementations. */
export type PlatformServices = {
  appLifecycle: AppLifecycle;
  broadcastInbox: BroadcastInbox;
  captureService: CaptureService;
  deviceInfo: DeviceInfo;
  fileSharer: FileSharer;
  fileSystem: FileSystem;
  frameReader: FrameReader;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  notifier: Notifier;
  pdfWriter: PdfWriter;
  permissions: Permissions;
  textRecognizer: TextRecognizer;
  transcriber: Transcriber;
  videoExporter: VideoExporter;
  wordingRefiner: WordingRefiner;
  zipWriter: ZipWriter;
};

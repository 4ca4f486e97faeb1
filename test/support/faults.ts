import type {PlatformServices} from '../../services/interfaces';

const MUTATING_METHODS = {
  keyValueStore: ['setString', 'deleteKey', 'deleteAllKeys'],
  fileSystem: [
    'createDirectory',
    'writeText',
    'copyFile',
    'movePath',
    'deletePath',
  ],
  broadcastInbox: ['writeSidecar', 'moveVideo', 'deleteEntry'],
  captureService: ['startRecording'],
  videoExporter: ['renderVideo', 'renderStillImage', 'remuxVideo'],
  pdfWriter: ['writePdf'],
  zipWriter: ['writeZip'],
};

/** Returns `platform` with `beforeMutation` called before each call that changes stored data. */
export function interceptMutations(
  platform: PlatformServices,
  beforeMutation: () => void,
): PlatformServices {
  const interceptedPlatform = {...platform};
  for (const [serviceName, methodNames] of Object.entries(MUTATING_METHODS)) {
    interceptedPlatform[serviceName] = {...platform[serviceName]};
    for (const methodName of methodNames) {
      const callMethod = (...args) => {
        beforeMutation();
        return platform[serviceName][methodName](...args);
      };
      interceptedPlatform[serviceName][methodName] =
        serviceName === 'keyValueStore'
          ? callMethod
          : async (...args) => callMethod(...args);
    }
  }
  return interceptedPlatform;
}

export default {
  deviceReady: 'Ready to record',
  deviceUnsupported:
    'This device can’t record its screen. Use a phone or tablet.',
  storageFree: '{{size}} free',
  storageLow: 'Only {{size}} free. A long recording may stop early.',
  storageFull: 'Only {{size}} free. Recording needs {{requiredSize}}.',
  microphoneOff: 'Narration is off',
  microphoneGranted: 'Ready for narration',
  microphoneDenied: 'Not allowed. Records without narration.',
  photosGranted: 'Can save exports',
  photosRequestable: 'Asks when you first save an export',
  photosDenied: 'Not allowed. You can still share exports.',
  availability: {
    available: 'Available',
    restricted:
      'Restricted on this device. Allow screen recording in the system settings.',
    busy: 'The screen is already being recorded or mirrored. Stop that first.',
    broadcasting:
      'Stepveil is recording another app. Stop that recording first.',
  },
};

export default {
  deviceReady: 'Bereit zur Aufnahme',
  deviceUnsupported:
    'Dieses Gerät kann seinen Bildschirm nicht aufnehmen. Verwende ein Smartphone oder Tablet.',
  storageFree: '{{size}} frei',
  storageLow: 'Nur {{size}} frei. Eine lange Aufnahme kann vorzeitig enden.',
  storageFull: 'Nur {{size}} frei. Die Aufnahme braucht {{requiredSize}}.',
  microphoneOff: 'Sprachkommentar ist aus',
  microphoneGranted: 'Bereit für den Sprachkommentar',
  microphoneDenied: 'Nicht erlaubt. Aufnahme ohne Sprachkommentar.',
  photosGranted: 'Exporte können gesichert werden',
  photosRequestable: 'Fragt beim ersten Sichern eines Exports',
  photosDenied: 'Nicht erlaubt. Du kannst Exporte trotzdem teilen.',
  availability: {
    available: 'Verfügbar',
    restricted:
      'Auf diesem Gerät eingeschränkt. Erlaube Bildschirmaufnahmen in den Systemeinstellungen.',
    busy: 'Der Bildschirm wird bereits aufgenommen oder gespiegelt. Beende das zuerst.',
    broadcasting:
      'Stepveil nimmt gerade eine andere App auf. Beende zuerst diese Aufnahme.',
  },
};

export default {
  deviceReady: 'Listo para grabar',
  deviceUnsupported:
    'Este dispositivo no puede grabar su pantalla. Usa un teléfono o una tableta.',
  storageFree: '{{size}} libres',
  storageLow:
    'Solo quedan {{size}}. Una grabación larga puede detenerse antes.',
  storageFull:
    'Solo quedan {{size}}. Para grabar hacen falta {{requiredSize}}.',
  microphoneOff: 'La narración está desactivada',
  microphoneGranted: 'Listo para narrar',
  microphoneDenied: 'Sin permiso. Se graba sin narración.',
  photosGranted: 'Puede guardar exportaciones',
  photosRequestable: 'Preguntará al guardar la primera exportación',
  photosDenied: 'Sin permiso. Aún puedes compartir las exportaciones.',
  availability: {
    available: 'Disponible',
    restricted:
      'Restringida en este dispositivo. Permite la grabación de pantalla en los ajustes del sistema.',
    busy: 'La pantalla ya se está grabando o duplicando. Detenlo primero.',
    broadcasting: 'Stepveil está grabando otra app. Detén antes esa grabación.',
  },
};

export default {
  deviceReady: 'Prêt à enregistrer',
  deviceUnsupported:
    'Cet appareil ne peut pas enregistrer son écran. Utilisez un téléphone ou une tablette.',
  storageFree: '{{size}} libres',
  storageLow:
    'Seulement {{size}} libres. Un long enregistrement peut s’arrêter plus tôt.',
  storageFull:
    'Seulement {{size}} libres. Il faut {{requiredSize}} pour enregistrer.',
  microphoneOff: 'La narration est désactivée',
  microphoneGranted: 'Prêt pour la narration',
  microphoneDenied: 'Non autorisé. Enregistrement sans narration.',
  photosGranted: 'Peut enregistrer les exports',
  photosRequestable: 'Demandé au premier enregistrement d’un export',
  photosDenied: 'Non autorisé. Vous pouvez toujours partager les exports.',
  availability: {
    available: 'Disponible',
    restricted:
      'Restreint sur cet appareil. Autorisez l’enregistrement de l’écran dans les réglages du système.',
    busy: 'L’écran est déjà enregistré ou recopié. Arrêtez d’abord cette opération.',
    broadcasting:
      'Stepveil enregistre une autre app. Arrêtez d’abord cet enregistrement.',
  },
};

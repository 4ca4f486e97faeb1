export default {
  checksHeading: 'Avant de commencer',
  checks: {
    device: 'Appareil',
    storage: 'Stockage',
    micPermission: 'Micro',
    photoPermission: 'Photos',
    replayKit: 'Capture vidéo',
  },
  results: {
    pending: 'Vérification',
    pass: 'Correct',
    warn: 'Avertissement',
    fail: 'Échec',
  },
  remedies: {
    requestMicrophone: 'Autoriser',
    openSystemSettings: 'Réglages',
    manageStorage: 'Gérer',
    checkAgain: 'Revérifier',
  },
  narrationHeading: 'Narration',
  microphoneNarration: 'Narration au micro',
  transcriptionLanguage: 'Langue de transcription',
  recordOtherApp: 'Enregistrer une autre app',
  recordInApp: 'Enregistrer dans l’app',
  stop: 'Arrêter',
  stopRecording: 'Arrêter l’enregistrement',
  saving: 'Sauvegarde…',
  active: {
    title: 'Enregistrement en cours',
    message:
      'Tout ce que vous faites dans Stepveil est enregistré. Touchez Arrêter pour terminer.',
    withNarration: 'Avec narration',
    withoutNarration: 'Sans narration',
  },
  broadcast: {
    title: 'Votre écran est enregistré',
    message:
      'Cela inclut toutes les apps ouvertes et les notifications affichées.',
    question: 'Vous enregistrez une autre app\u00a0?',
    openApp: 'Ouvrez l’app et suivez les étapes.',
    stopIos: 'Pour arrêter, touchez l’indicateur rouge en haut de l’écran.',
    stopAndroid:
      'Pour arrêter, utilisez la notification de Stepveil ou verrouillez l’écran.',
    comeBack: 'Revenez dans Projets et importez l’enregistrement.',
    microphoneIos:
      'Pour une autre app, touchez aussi Micro dans la fenêtre qui s’ouvre.',
  },
  interrupted: {
    title: 'Votre dernier enregistrement s’est arrêté plus tôt',
    saved: 'Tout ce qui précède est conservé.',
    reasons: {
      background: 'Vous avez quitté Stepveil.',
      interruption: 'Votre appareil l’a interrompu.',
      lowStorage: 'Le stockage était presque plein.',
      lengthLimit: 'Il a atteint la limite de 60 minutes.',
    },
  },
};

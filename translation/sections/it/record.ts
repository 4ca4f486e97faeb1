export default {
  checksHeading: 'Prima di iniziare',
  checks: {
    device: 'Dispositivo',
    storage: 'Spazio',
    micPermission: 'Microfono',
    photoPermission: 'Foto',
    replayKit: 'Registrazione schermo',
  },
  results: {
    pending: 'Verifica in corso',
    pass: 'Superato',
    warn: 'Avviso',
    fail: 'Non superato',
  },
  remedies: {
    requestMicrophone: 'Consenti',
    openSystemSettings: 'Modifica',
    manageStorage: 'Gestisci',
    checkAgain: 'Ricontrolla',
  },
  narrationHeading: 'Narrazione',
  microphoneNarration: 'Narrazione con microfono',
  transcriptionLanguage: 'Lingua di trascrizione',
  recordOtherApp: 'Registra un’altra app',
  recordInApp: 'Registra nell’app',
  stop: 'Stop',
  stopRecording: 'Stop registrazione',
  saving: 'Salvataggio…',
  active: {
    title: 'Registrazione in corso',
    message:
      'Tutto ciò che fai in Stepveil viene registrato. Tocca Stop quando hai finito.',
    withNarration: 'Con narrazione',
    withoutNarration: 'Senza narrazione',
  },
  broadcast: {
    title: 'Lo schermo è in registrazione',
    message: 'Sono incluse tutte le app che apri e le notifiche che compaiono.',
    question: 'Registri un’altra app?',
    openApp: 'Apri l’app ed esegui i passaggi.',
    stopIos: 'Per interrompere, tocca l’indicatore rosso in alto.',
    stopAndroid:
      'Per interrompere, usa la notifica di Stepveil o blocca lo schermo.',
    comeBack: 'Torna in Progetti e importa la registrazione.',
    microphoneIos:
      'Per un’altra app, tocca anche Microfono nella finestra che si apre.',
  },
  interrupted: {
    title: 'L’ultima registrazione è terminata in anticipo',
    saved: 'Tutto il resto è stato salvato.',
    reasons: {
      background: 'Hai lasciato Stepveil.',
      interruption: 'Il dispositivo l’ha interrotta.',
      lowStorage: 'Lo spazio era quasi esaurito.',
      lengthLimit: 'Ha raggiunto il limite di 60 minuti.',
    },
  },
};

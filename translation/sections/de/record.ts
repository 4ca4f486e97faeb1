export default {
  checksHeading: 'Bevor du startest',
  checks: {
    device: 'Gerät',
    storage: 'Speicher',
    micPermission: 'Mikrofon',
    photoPermission: 'Fotos',
    replayKit: 'Aufnahme',
  },
  results: {
    pending: 'Wird geprüft',
    pass: 'In Ordnung',
    warn: 'Warnung',
    fail: 'Fehler',
  },
  remedies: {
    requestMicrophone: 'Erlauben',
    openSystemSettings: 'Ändern',
    manageStorage: 'Verwalten',
    checkAgain: 'Prüfen',
  },
  narrationHeading: 'Sprachkommentar',
  microphoneNarration: 'Mit Mikrofon kommentieren',
  transcriptionLanguage: 'Sprache des Transkripts',
  recordOtherApp: 'Andere App aufnehmen',
  recordInApp: 'In der App aufnehmen',
  stop: 'Stopp',
  stopRecording: 'Aufnahme stoppen',
  saving: 'Speichert …',
  active: {
    title: 'Aufnahme läuft',
    message:
      'Alles, was du in Stepveil tust, wird aufgenommen. Tippe auf „Stopp“, wenn du fertig bist.',
    withNarration: 'Mit Sprachkommentar',
    withoutNarration: 'Ohne Sprachkommentar',
  },
  broadcast: {
    title: 'Dein Bildschirm wird aufgenommen',
    message: 'Dazu gehören alle Apps, die du öffnest, und alle Mitteilungen.',
    question: 'Du nimmst eine andere App auf?',
    openApp: 'Öffne die App und geh die Schritte durch.',
    stopIos: 'Tippe zum Stoppen oben auf die rote Anzeige.',
    stopAndroid:
      'Nutze zum Stoppen die Benachrichtigung oder sperre den Bildschirm.',
    comeBack: 'Importiere die Aufnahme danach unter „Projekte“.',
    microphoneIos:
      'Tippe bei einer anderen App im Dialog zusätzlich auf „Mikrofon“.',
  },
  interrupted: {
    title: 'Deine letzte Aufnahme endete vorzeitig',
    saved: 'Alles bis dahin ist gespeichert.',
    reasons: {
      background: 'Du hast Stepveil verlassen.',
      interruption: 'Dein Gerät hat sie unterbrochen.',
      lowStorage: 'Der Speicher war fast voll.',
      lengthLimit: 'Sie hat die Grenze von 60 Minuten erreicht.',
    },
  },
};

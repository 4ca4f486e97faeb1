export default {
  panels: {
    overview: 'Projekt',
    transcript: 'Transkript',
    trim: 'Kürzen',
  },
  export: 'Exportieren',
  narrated: 'mit\u00a0Sprachkommentar',
  showStep: 'Schritt {{number}}: {{title}}',
  sentenceCount_one: '{{count}} Satz',
  sentenceCount_other: '{{count}} Sätze',
  transcriptHint:
    'Tippe auf einen Satz, um dorthin zu springen. Erkannte private Angaben werden in Exporten geschwärzt.',
  title: {
    label: 'Titel',
    edit: 'Titel bearbeiten',
    empty: 'Gib einen Titel ein.',
    tooLong: 'Verwende höchstens {{limit}} Zeichen.',
  },
  menu: {
    title: 'Projektoptionen',
    trim: 'Aufnahme kürzen',
    trimDescription: 'Anfang oder Ende in Exporten weglassen',
    reprocess: 'Erneut verarbeiten',
    reprocessDescription: 'Erneut nach Schritten und privaten Angaben suchen',
    waitForExport: 'Verfügbar, sobald der Export fertig ist',
    delete: 'Projekt löschen',
  },
  reprocess: {
    title: 'Aufnahme erneut verarbeiten?',
    message:
      'Nicht bearbeitete Schritte werden ersetzt. Bearbeitete Schritte und deine Entscheidungen zu Masken bleiben erhalten.',
  },
  processing: {
    title: 'Anleitung wird erstellt',
    queued: 'Wartet auf Start',
    importing: 'Wird importiert',
    hint: 'Du kannst Stepveil währenddessen weiter nutzen.',
    percent: '{{percent}}\u00a0%',
    foundCount_one: '{{count}} gefunden',
    foundCount_other: '{{count}} gefunden',
    timeLeft: {
      seconds: 'Noch etwa {{amount}} s',
      minutes: 'Noch etwa {{amount}} Min.',
    },
    stages: {
      transcription: 'Sprache transkribieren',
      interactions: 'Aktionen erkennen',
      sensitiveText: 'Sensiblen Text finden',
      steps: 'Schritte erstellen',
    },
    statuses: {
      pending: 'wartet',
      running: 'läuft',
      done: 'fertig',
    },
  },
  notes: {
    noNarration: 'Ohne Sprachkommentar aufgenommen',
    noSpeech: 'Keine Sprache erkannt',
    transcriptionUnsupported:
      'Übersprungen: Dieses Gerät kann die Sprache nicht transkribieren',
    noInteractions: 'Kein Tippen oder Scrollen erkannt',
  },
  links: {
    guide: 'Anleitung',
    guideDescription: 'Bearbeiten und sortieren',
    hiddenCount_one: '{{count}} verdeckt',
    hiddenCount_other: '{{count}} verdeckt',
    nothingHidden: 'Nichts verdeckt',
    nothingFound: 'Nichts gefunden. Prüfe selbst.',
    trimmed: 'Für den Export gekürzt',
  },
  trim: {
    summary: '{{length}} von {{total}} bleiben',
    excludedStepCount_one: '{{count}} Schritt entfällt',
    excludedStepCount_other: '{{count}} Schritte entfallen',
    explanation:
      'Gilt für jeden Export, auch für Schritte und Transkript. Die Originalaufnahme bleibt unverändert.',
    reset: 'Zurücksetzen',
    startHandle: 'Anfang des Ausschnitts',
    endHandle: 'Ende des Ausschnitts',
  },
  stopReasons: {
    background:
      'Die Aufnahme endete, als du Stepveil verlassen hast. Wähle für andere Apps „Andere App aufnehmen“.',
    interruption:
      'Die Aufnahme wurde unterbrochen, etwa durch einen Anruf. Alles bis dahin ist gespeichert.',
    lowStorage:
      'Die Aufnahme endete, weil der Speicher fast voll war. Alles bis dahin ist gespeichert.',
    lengthLimit:
      'Die Aufnahme endete nach der Höchstdauer von 60 Minuten. Starte für den Rest eine neue.',
  },
  corruptRecords: {
    title_one: '{{count}} gespeicherter Eintrag ist nicht lesbar',
    title_other: '{{count}} gespeicherte Einträge sind nicht lesbar',
    message: 'Der Rest ist intakt. Prüfe Anleitung und Masken vor dem Export.',
  },
};

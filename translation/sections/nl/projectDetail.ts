export default {
  panels: {
    overview: 'Project',
    transcript: 'Transcript',
    trim: 'Inkorten',
  },
  export: 'Exporteren',
  narrated: 'met\u00a0gesproken\u00a0uitleg',
  showStep: 'Stap {{number}}: {{title}}',
  sentenceCount_one: '{{count}} zin',
  sentenceCount_other: '{{count}} zinnen',
  transcriptHint:
    'Tik op een zin om ernaartoe te gaan. Gevonden privégegevens worden in exports weggelakt.',
  title: {
    label: 'Titel',
    edit: 'Titel bewerken',
    empty: 'Voer een titel in.',
    tooLong: 'Gebruik maximaal {{limit}} tekens.',
  },
  menu: {
    title: 'Projectopties',
    trim: 'Opname inkorten',
    trimDescription: 'Laat het begin of einde weg uit exports',
    reprocess: 'Opnieuw verwerken',
    reprocessDescription: 'Zoek opnieuw naar stappen en privégegevens',
    waitForExport: 'Beschikbaar zodra de export klaar is',
    delete: 'Project verwijderen',
  },
  reprocess: {
    title: 'Opname opnieuw verwerken?',
    message:
      'Niet-bewerkte stappen worden vervangen. Je bewerkte stappen en privacykeuzes blijven bewaard.',
  },
  processing: {
    title: 'Handleiding maken',
    queued: 'Wacht op start',
    importing: 'Importeren',
    hint: 'Je kunt Stepveil intussen blijven gebruiken.',
    percent: '{{percent}}%',
    foundCount_one: '{{count}} gevonden',
    foundCount_other: '{{count}} gevonden',
    timeLeft: {
      seconds: 'Nog ongeveer {{amount}} s',
      minutes: 'Nog ongeveer {{amount}} min',
    },
    stages: {
      transcription: 'Spraak transcriberen',
      interactions: 'Acties herkennen',
      sensitiveText: 'Gevoelige tekst zoeken',
      steps: 'Stappen maken',
    },
    statuses: {
      pending: 'wacht',
      running: 'bezig',
      done: 'klaar',
    },
  },
  notes: {
    noNarration: 'Opgenomen zonder gesproken uitleg',
    noSpeech: 'Geen spraak gehoord',
    transcriptionUnsupported:
      'Overgeslagen: dit apparaat kan deze taal niet transcriberen',
    noInteractions: 'Geen tikken of scrollen herkend',
  },
  links: {
    guide: 'Handleiding',
    guideDescription: 'Bewerken en ordenen',
    hiddenCount_one: '{{count}} verborgen',
    hiddenCount_other: '{{count}} verborgen',
    nothingHidden: 'Niets verborgen',
    nothingFound: 'Niets gevonden. Controleer zelf.',
    trimmed: 'Ingekort voor export',
  },
  trim: {
    summary: '{{length}} van {{total}} blijft over',
    excludedStepCount_one: '{{count}} stap valt weg',
    excludedStepCount_other: '{{count}} stappen vallen weg',
    explanation:
      'Geldt voor elke export, ook voor stappen en transcript. De originele opname verandert niet.',
    reset: 'Herstellen',
    startHandle: 'Begin van het fragment',
    endHandle: 'Einde van het fragment',
  },
  stopReasons: {
    background:
      'De opname stopte toen je Stepveil verliet. Gebruik ‘Andere app opnemen’ voor andere apps.',
    interruption:
      'De opname is onderbroken, bijvoorbeeld door een oproep. Alles tot dan is bewaard.',
    lowStorage:
      'De opname stopte omdat de opslag bijna vol was. Alles tot dan is bewaard.',
    lengthLimit:
      'De opname stopte bij de limiet van 60 minuten. Start een nieuwe voor de rest.',
  },
  corruptRecords: {
    title_one: '{{count}} opgeslagen item is onleesbaar',
    title_other: '{{count}} opgeslagen items zijn onleesbaar',
    message:
      'De rest is intact. Controleer de handleiding en de maskers voordat je exporteert.',
  },
};

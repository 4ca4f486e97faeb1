export default {
  panels: {
    overview: 'Progetto',
    transcript: 'Trascrizione',
    trim: 'Taglia',
  },
  export: 'Esporta',
  narrated: 'con\u00a0narrazione',
  showStep: 'Passaggio {{number}}: {{title}}',
  sentenceCount_one: '{{count}} frase',
  sentenceCount_other: '{{count}} frasi',
  transcriptHint:
    'Tocca una frase per raggiungerla. I dati privati rilevati vengono oscurati nelle esportazioni.',
  title: {
    label: 'Titolo',
    edit: 'Modifica titolo',
    empty: 'Inserisci un titolo.',
    tooLong: 'Usa al massimo {{limit}} caratteri.',
  },
  menu: {
    title: 'Opzioni del progetto',
    trim: 'Taglia registrazione',
    trimDescription: 'Escludi l’inizio o la fine dalle esportazioni',
    reprocess: 'Elabora di nuovo',
    reprocessDescription: 'Cerca di nuovo passaggi e dati privati',
    waitForExport: 'Disponibile al termine dell’esportazione',
    delete: 'Elimina progetto',
  },
  reprocess: {
    title: 'Elaborare di nuovo la registrazione?',
    message:
      'I passaggi non modificati vengono sostituiti. Quelli modificati e le tue scelte sulla privacy restano.',
  },
  processing: {
    title: 'Creazione della guida',
    queued: 'In attesa',
    importing: 'Importazione',
    hint: 'Intanto puoi continuare a usare Stepveil.',
    percent: '{{percent}}%',
    foundCount_one: '{{count}} risultato',
    foundCount_other: '{{count}} risultati',
    timeLeft: {
      seconds: 'Ancora circa {{amount}} s',
      minutes: 'Ancora circa {{amount}} min',
    },
    stages: {
      transcription: 'Trascrivi la narrazione',
      interactions: 'Rileva le azioni',
      sensitiveText: 'Trova il testo sensibile',
      steps: 'Crea i passaggi',
    },
    statuses: {
      pending: 'in attesa',
      running: 'in corso',
      done: 'completato',
    },
  },
  notes: {
    noNarration: 'Registrato senza narrazione',
    noSpeech: 'Nessuna voce rilevata',
    transcriptionUnsupported:
      'Saltata: questo dispositivo non trascrive questa lingua',
    noInteractions: 'Nessun tocco o scorrimento rilevato',
  },
  links: {
    guide: 'Guida',
    guideDescription: 'Modifica e riordina',
    hiddenCount_one: '{{count}} nascosto',
    hiddenCount_other: '{{count}} nascosti',
    nothingHidden: 'Niente di nascosto',
    nothingFound: 'Nessun risultato. Controlla tu.',
    trimmed: 'Tagliato per l’esportazione',
  },
  trim: {
    summary: 'Mantieni {{length}} di {{total}}',
    excludedStepCount_one: '{{count}} passaggio escluso',
    excludedStepCount_other: '{{count}} passaggi esclusi',
    explanation:
      'Vale per ogni esportazione, inclusi passaggi e trascrizione. L’originale non cambia.',
    reset: 'Ripristina',
    startHandle: 'Inizio del taglio',
    endHandle: 'Fine del taglio',
  },
  stopReasons: {
    background:
      'La registrazione si è fermata all’uscita da Stepveil. Per le altre app usa «Registra un’altra app».',
    interruption:
      'La registrazione è stata interrotta, ad esempio da una chiamata. La parte precedente è salvata.',
    lowStorage:
      'La registrazione si è fermata perché lo spazio era quasi esaurito. La parte precedente è salvata.',
    lengthLimit:
      'La registrazione si è fermata al limite di 60 minuti. Avviane un’altra per il resto.',
  },
  corruptRecords: {
    title_one: '{{count}} elemento salvato è illeggibile',
    title_other: '{{count}} elementi salvati sono illeggibili',
    message:
      'Il resto è intatto. Controlla la guida e le maschere prima di esportare.',
  },
};

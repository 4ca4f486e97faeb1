export default {
  empty: {
    title: 'Ancora nessuna registrazione',
    message:
      'Registra lo schermo una volta e ottieni una guida passo passo con i dati privati nascosti.',
    privacyNote: 'Tutto resta su questo dispositivo',
    pendingTitle: 'La tua prima guida è a un tocco',
    pendingMessage:
      'Importa una registrazione e Stepveil la trasforma in passaggi.',
  },
  search: {
    placeholder: 'Cerca titoli e passaggi',
    clear: 'Cancella ricerca',
    noResultsTitle: 'Nessun progetto trovato',
    noResultsMessage:
      'Nessun titolo o passaggio contiene “{{query}}”. Controlla l’ortografia o usa meno parole.',
    showAll: 'Mostra tutti i progetti',
  },
  sort: {
    title: 'Ordina progetti',
    orders: {
      newest: 'Prima i più recenti',
      oldest: 'Prima i meno recenti',
      title: 'Titolo, dalla A alla Z',
      duration: 'Prima i più lunghi',
    },
  },
  status: {
    recording: 'In registrazione',
    importing: 'Importazione',
    processing: 'Elaborazione',
    ready: 'Pronto',
    failed: 'Non riuscito',
  },
  totals: {
    projects_one: '<figure>{{count, number}}</figure> progetto',
    projects_other: '<figure>{{count, number}}</figure> progetti',
    steps_one: '<figure>{{count, number}}</figure> passaggio',
    steps_other: '<figure>{{count, number}}</figure> passaggi',
    duration: '<figure>{{duration}}</figure> di video',
    size: '<figure>{{size}}</figure>\u00a0su\u00a0questo\u00a0dispositivo',
  },
  import: {
    ready_one: 'Una registrazione è pronta da importare',
    ready_other: '{{count}} registrazioni sono pronte da importare',
    withNarration: 'con narrazione',
    import: 'Importa',
    importAll: 'Importa tutto',
    importing: 'Importazione…',
    done: 'Registrazione importata',
    failed: 'L’importazione non è riuscita',
    discard: 'Scarta',
    discardTitle: 'Scartare questa registrazione?',
    discardMessage:
      'Il video verrà eliminato da questo dispositivo. L’azione è definitiva.',
  },
  interrupted: {
    title_one: 'Una registrazione è stata interrotta',
    title_other: '{{count}} registrazioni sono state interrotte',
    message: 'Stepveil potrebbe riuscire a riparare quanto registrato.',
    openSettings: 'Ripara in Impostazioni',
  },
  unreadable: {
    title_one: 'Impossibile aprire un progetto',
    title_other: 'Impossibile aprire {{count}} progetti',
    message:
      'I dati salvati sono danneggiati. I file restano finché non li elimini e gli altri progetti sono intatti.',
    deleteTitle_one: 'Eliminare il progetto danneggiato?',
    deleteTitle_other: 'Eliminare {{count}} progetti danneggiati?',
    deleteMessage_one:
      'Verranno eliminate la registrazione e le esportazioni. L’azione è definitiva.',
    deleteMessage_other:
      'Verranno eliminate le registrazioni e le esportazioni. L’azione è definitiva.',
  },
};

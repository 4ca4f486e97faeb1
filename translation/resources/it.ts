import type en from './en';

export default {
  common: {
    back: 'Indietro',
    cancel: 'Annulla',
    close: 'Chiudi',
    closeSheet: 'Chiudi pannello',
    delete: 'Elimina',
    done: 'Fine',
    open: 'Apri',
    retry: 'Riprova',
    undo: 'Annulla',
    loading: 'Caricamento',
    today: 'Oggi',
    yesterday: 'Ieri',
    decrease: 'Diminuisci {{label}}',
    increase: 'Aumenta {{label}}',
    stepCount_one: '{{count}} passaggio',
    stepCount_other: '{{count}} passaggi',
    reviewCount: '{{count}} da rivedere',
    detectionWarning:
      'Il rilevamento può tralasciare qualcosa. Controlla prima di condividere.',
    backToProject: 'Torna al progetto',
    backToProjects: 'Torna ai progetti',
    startFailed: 'Impossibile avviare Stepveil',
    tabs: {
      projects: 'Progetti',
      record: 'Registra',
      settings: 'Impostazioni',
    },
    crash: {
      title: 'Questa schermata ha smesso di funzionare',
      message:
        'Le registrazioni e le modifiche sono salvate. Torna ai progetti e riprova.',
    },
    projectDeleted: {
      title: 'Questo progetto è stato eliminato',
      message:
        'Registrazione, guida ed esportazioni non sono più su questo dispositivo.',
    },
    deleteProject: {
      title: 'Eliminare “{{title}}”?',
      message:
        'Verranno eliminate la registrazione, la guida e tutte le esportazioni. L’azione è definitiva.',
    },
  },
  errors: {
    'app/unknown': {
      title: 'Qualcosa è andato storto',
      remedy: 'Riprova. Se succede ancora, chiudi e riapri Stepveil.',
    },
    'capture/busy': {
      title: 'È in corso una registrazione',
      remedy: 'Interrompila, poi riprova.',
    },
    'capture/declined': {
      title: 'La registrazione dello schermo non è stata consentita',
      remedy: 'Ricomincia e consentila quando il dispositivo lo chiede.',
    },
    'capture/failed': {
      title: 'Impossibile registrare lo schermo',
      remedy: 'Termina chiamate o condivisioni dello schermo, poi riprova.',
    },
    'capture/no-video': {
      title: 'Non è stato registrato nulla',
      remedy:
        'Registra di nuovo e attendi qualche secondo prima di interrompere.',
    },
    'capture/unavailable': {
      title: 'La registrazione dello schermo non è disponibile',
      remedy: 'I controlli nella scheda Registra indicano cosa correggere.',
    },
    'export/failed': {
      title: 'L’esportazione non è riuscita',
      remedy: 'Il progetto è intatto. Riprova.',
    },
    'export/file-missing': {
      title: 'Il file esportato non c’è più',
      remedy: 'Esportalo di nuovo.',
    },
    'export/no-steps': {
      title: 'La guida non ha passaggi',
      remedy: 'Aggiungi un passaggio o esporta un video.',
    },
    'export/not-ready': {
      title: 'Il progetto non è pronto per l’esportazione',
      remedy: 'Attendi la fine della ricerca di dati privati.',
    },
    'export/storage-full': {
      title: 'Spazio libero insufficiente',
      remedy: 'Elimina vecchie esportazioni o progetti, poi esporta di nuovo.',
    },
    'export/unreviewed': {
      title: 'Ci sono suggerimenti da rivedere',
      remedy: 'Accettali o rifiutali, poi esporta di nuovo.',
    },
    'guide/merge-too-long': {
      title: 'Questi passaggi sono troppo lunghi da unire',
      remedy: 'Accorcia le istruzioni o seleziona meno passaggi.',
    },
    'inbox/unavailable': {
      title: 'Impossibile leggere le registrazioni di altre app',
      remedy: 'Non è stato eliminato nulla. Riprova o riavvia il dispositivo.',
    },
    'input/invalid': {
      title: 'Impossibile salvare la modifica',
      remedy: 'Controlla i dati inseriti e riprova.',
    },
    'job/cancelled': {
      title: 'Operazione annullata',
      remedy: 'Puoi ricominciare quando vuoi.',
    },
    'job/interrupted': {
      title: 'Stepveil è stato interrotto',
      remedy: 'Riprova e tieni aperta l’app fino alla fine.',
    },
    'recognition/failed': {
      title: 'Impossibile leggere il testo sullo schermo',
      remedy: 'La registrazione è al sicuro. Riprova.',
    },
    'share/failed': {
      title: 'Impossibile condividere il file',
      remedy: 'Riprova oppure scegli un’altra app o posizione.',
    },
    'storage/full': {
      title: 'Lo spazio sul dispositivo è esaurito',
      remedy: 'Libera spazio, poi riprova.',
    },
    'storage/newer-version': {
      title: 'I tuoi progetti richiedono uno Stepveil più recente',
      remedy:
        'Sono stati salvati da una versione successiva e sono intatti. Aggiorna l’app per aprirli.',
    },
    'storage/not-found': {
      title: 'L’elemento non esiste più',
      remedy: 'Torna indietro e scegline un altro.',
    },
    'storage/write-failed': {
      title: 'Stepveil non è riuscito a salvare sul dispositivo',
      remedy: 'Controlla lo spazio libero, poi riprova.',
    },
    'transcription/failed': {
      title: 'Impossibile trascrivere la narrazione',
      remedy: 'La registrazione è al sicuro. Riprova.',
    },
    'video/missing': {
      title: 'Manca il video della registrazione',
      remedy: 'Non è più su questo dispositivo. Fai una nuova registrazione.',
    },
    'video/too-long': {
      title: 'Questa registrazione supera i 65 minuti',
      remedy:
        'Viene conservata, ma non può diventare una guida. Registra in parti più brevi.',
    },
    'video/unreadable': {
      title: 'Impossibile riprodurre questo video',
      remedy:
        'Il file potrebbe essere danneggiato. Riprova o fai una nuova registrazione.',
    },
    'wording/failed': {
      title: 'Impossibile migliorare il testo',
      remedy: 'I passaggi sono invariati. Riprova o modificali tu.',
    },
  },
  captureChecks: {
    deviceReady: 'Pronto per registrare',
    deviceUnsupported:
      'Questo dispositivo non può registrare lo schermo. Usa un telefono o un tablet.',
    storageFree: '{{size}} liberi',
    storageLow:
      'Solo {{size}} liberi. Una registrazione lunga può interrompersi prima.',
    storageFull:
      'Solo {{size}} liberi. Per registrare servono {{requiredSize}}.',
    microphoneOff: 'La narrazione è disattivata',
    microphoneGranted: 'Pronto per la narrazione',
    microphoneDenied: 'Non consentito. Registra senza narrazione.',
    photosGranted: 'Può salvare le esportazioni',
    photosRequestable: 'Lo chiede al primo salvataggio di un’esportazione',
    photosDenied: 'Non consentito. Puoi comunque condividere le esportazioni.',
    availability: {
      available: 'Disponibile',
      restricted:
        'Limitata su questo dispositivo. Consenti la registrazione dello schermo nelle impostazioni di sistema.',
      busy: 'Lo schermo è già in registrazione o duplicazione. Interrompila prima.',
      broadcasting:
        'Stepveil sta registrando un’altra app. Interrompi prima quella registrazione.',
    },
  },
  notifications: {
    processingDone: 'La tua guida è pronta',
    processingFailed: 'Impossibile creare la guida',
    exportDone: 'L’esportazione è pronta',
    exportFailed: 'L’esportazione non è stata completata',
    channelName: 'Guide ed esportazioni completate',
  },
  processing: {
    defaultProjectTitle: 'Registrazione schermo',
    defaultStepTitle: 'Nuovo passaggio',
  },
  projects: {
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
  },
  record: {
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
      message:
        'Sono incluse tutte le app che apri e le notifiche che compaiono.',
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
  },
  settings: {
    defaultsHeading: 'Valori predefiniti',
    language: 'Lingua delle guide',
    videoShape: 'Formato video',
    videoFormats: {
      mp4Landscape: 'Orizzontale',
      mp4Portrait: 'Verticale',
      mp4Square: 'Quadrato',
    },
    refineWording: 'Migliora il testo',
    refineWordingDetail: 'Usa il modello linguistico di questo dispositivo',
    storage: {
      heading: 'Spazio',
      used: '{{size}} in uso',
      measuring: 'Calcolo…',
      failed: 'Impossibile calcolare lo spazio',
      videoBytes: 'Video',
      exportBytes: 'Esportazioni',
      imageBytes: 'Immagini',
    },
    interrupted: {
      title: 'Registrazione interrotta',
      message:
        'È terminata prima del salvataggio completo. La riparazione conserva la parte riproducibile.',
      unreadable:
        'Nessuna parte è riproducibile, quindi non si può riparare. Eliminala per liberare spazio.',
      repair: 'Ripara',
      repaired: 'Riparata e pronta da importare',
      show: 'Mostra',
      deleteTitle: 'Eliminare questa registrazione?',
    },
    aboutHeading: 'Informazioni su Stepveil {{appVersion}}',
    deleteAll: {
      button: 'Elimina tutti i dati',
      title: 'Eliminare tutti i dati?',
      message:
        'Verranno eliminate tutte le registrazioni, le guide e le esportazioni di Stepveil e ripristinate le impostazioni. I file condivisi o salvati altrove restano dove sono. L’azione è definitiva.',
      confirm: 'Elimina tutto',
      done: 'Tutti i dati sono stati eliminati',
    },
    licenses: {
      title: 'Licenze open source',
      introduction:
        'Stepveil è realizzato con questo software. Grazie a chi lo ha creato.',
    },
    privacy: {
      title: 'Privacy',
      heading: 'Come restano privati i tuoi dati',
      storage: {
        title: 'Solo su questo dispositivo',
        message:
          'Registrazioni, trascrizioni, guide ed esportazioni restano in Stepveil. Sono escluse dai backup: esporta ciò che vuoi conservare.',
      },
      network: {
        title: 'Nessun account né tracciamento',
        message:
          'Stepveil non ha pubblicità né statistiche, non carica nulla e funziona offline.',
      },
      analysis: {
        title: 'Analisi sul dispositivo',
        message:
          'Voce, testo sullo schermo e formulazioni sono elaborati dal dispositivo stesso.',
      },
      masks: {
        title: 'Le maschere proteggono le esportazioni',
        message:
          'Le maschere accettate restano impresse nei video e nelle immagini esportati. La registrazione originale non cambia mai.',
      },
      sharing: {
        title: 'Decidi tu cosa condividere',
        message: 'Un file esce da Stepveil solo se lo condividi o lo salvi.',
      },
      limits:
        'Stepveil cerca e-mail, numeri di telefono e di carta, IBAN e token lunghi. Nascondi tu nomi, indirizzi e volti.',
    },
  },
  player: {
    play: 'Riproduci',
    pause: 'Pausa',
    position: 'Posizione di riproduzione',
    previousFrame: 'Fotogramma precedente',
    nextFrame: 'Fotogramma successivo',
    enterFullScreen: 'Schermo intero',
    exitFullScreen: 'Esci da schermo intero',
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
    zoomedVideo: 'Video ingrandito',
    loadingVideo: 'Caricamento del video',
    reloadVideo: 'Ricarica il video',
    videoUnavailable: 'Il video non è disponibile',
    useCurrentTime: 'Tempo attuale',
    edges: {
      startMs: 'Inizio',
      endMs: 'Fine',
    },
    rectActions: {
      moveUp: 'Sposta in alto',
      moveDown: 'Sposta in basso',
      moveLeft: 'Sposta a sinistra',
      moveRight: 'Sposta a destra',
      increaseWidth: 'Allarga',
      decreaseWidth: 'Restringi',
      increaseHeight: 'Aumenta l’altezza',
      decreaseHeight: 'Riduci l’altezza',
    },
  },
  projectDetail: {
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
  },
  guideEditor: {
    title: 'Guida',
    stepList: 'Passaggi',
    storyboard: 'Storyboard',
    stepNumber: 'Passaggio {{number}}',
    stepPosition: 'Passaggio {{number}} di {{total}}',
    previousStep: 'Passaggio precedente',
    nextStep: 'Passaggio successivo',
    screenshot: 'Screenshot del passaggio {{number}}',
    viewScreenshot: 'Mostra lo screenshot del passaggio {{number}}',
    actions: {
      add: 'Aggiungi',
      select: 'Seleziona',
      refine: 'Migliora il testo',
      regenerate: 'Rigenera',
    },
    marks: {
      edited: 'Modificato',
      trimmed: 'Tagliato',
      unsaved: 'Non salvato',
    },
    step: {
      titleLabel: 'Titolo',
      instructionLabel: 'Istruzione',
      titlePlaceholder: 'Dai un nome al passaggio',
      instructionPlaceholder: 'Descrivi cosa fare qui',
      emptyTitle:
        'Inserisci un titolo. Fino ad allora resta quello precedente.',
      tooLong_one:
        'Troppo lungo per il salvataggio. Togli {{count}} carattere.',
      tooLong_other:
        'Troppo lungo per il salvataggio. Togli {{count}} caratteri.',
      trimmedNotice:
        'Questo passaggio è in una parte tagliata della registrazione, quindi non viene esportato.',
      options: 'Opzioni del passaggio',
      moveEarlier: 'Sposta prima',
      moveLater: 'Sposta dopo',
      moved: 'Spostato in posizione {{number}}',
      delete: 'Elimina passaggio',
    },
    deleted_one: 'Passaggio eliminato',
    deleted_other: '{{count}} passaggi eliminati',
    unsaved: {
      title: 'Il passaggio {{number}} ha del testo non salvato',
      message: 'Se esci ora, la guida mantiene l’ultimo testo salvato.',
      fixFirst:
        'Il passaggio {{number}} ha del testo non salvato. Prima correggilo.',
      showStep: 'Mostra passaggio',
      discard: 'Scarta ed esci',
    },
    selection: {
      title: 'Seleziona passaggi',
      count_one: '{{count}} selezionato',
      count_other: '{{count}} selezionati',
      cancel: 'Annulla selezione',
      selectAll: 'Seleziona tutto',
      deselectAll: 'Deseleziona tutto',
      hintTitle: 'Unisci o elimina passaggi',
      hint: 'Seleziona almeno due passaggi per vederli uniti.',
    },
    merge: {
      action: 'Unisci',
      actionWithCount: 'Unisci {{count}} passaggi',
      preview: 'Dopo l’unione',
      done: '{{count}} passaggi uniti',
    },
    progress: {
      refinement: 'Miglioramento del testo',
      regeneration: 'Rigenerazione della guida',
      update: 'Aggiornamento della guida',
    },
    refine: {
      done_one: 'Testo migliorato in {{count}} passaggio',
      done_other: 'Testo migliorato in {{count}} passaggi',
      unchanged: 'Niente da cambiare. Il testo è già chiaro.',
    },
    regenerate: {
      title: 'Rigenerare la guida?',
      message:
        'Tutti i passaggi vengono sostituiti da altri creati dalla registrazione.',
      messageWithEdits_one:
        'Il passaggio che hai modificato resta com’è. Gli altri vengono ricreati dalla registrazione.',
      messageWithEdits_other:
        'I {{count}} passaggi che hai modificato restano come sono. Gli altri vengono ricreati dalla registrazione.',
      done: 'Guida rigenerata',
      noSteps:
        'Nessun passaggio trovato in questa registrazione. Aggiungili tu.',
    },
    frame: {
      addTitle: 'Aggiungi passaggio',
      change: 'Cambia fotogramma',
      hint: 'Scegli il fotogramma del passaggio.',
      confirm: 'Usa questo fotogramma',
    },
    highlight: {
      title: 'Evidenziazione',
      area: 'Area evidenziata',
      move: 'Sposta evidenziazione',
      add: 'Evidenzia',
      remove: 'Rimuovi',
      removed: 'Evidenziazione rimossa',
      moveHint:
        'Trascina l’evidenziazione per spostarla o un angolo per ridimensionarla.',
      drawHint:
        'Trascina sull’immagine per evidenziare ciò che conta in questo passaggio.',
    },
    preview: {
      open: 'Anteprima della guida',
      title: 'Anteprima',
      document: 'Guida HTML',
      loadingTitle: 'Preparazione dell’anteprima',
      loadingMessage:
        'Vedrai la guida come i tuoi lettori, con le maschere applicate.',
      unreviewed_one:
        '{{count}} suggerimento è da controllare e non è ancora mascherato.',
      unreviewed_other:
        '{{count}} suggerimenti sono da controllare e non sono ancora mascherati.',
      emptyTitle: 'Niente da mostrare',
      emptyMessage:
        'La parte esportata della registrazione non ha passaggi. Aggiungine uno o modifica il taglio.',
    },
    empty: {
      title: 'Ancora nessun passaggio',
      message:
        'Aggiungi un passaggio da un fotogramma qualsiasi o lascia che Stepveil ricrei la guida.',
    },
    notReady: {
      title: 'Creazione della guida',
      message: 'I passaggi compariranno qui al termine dell’elaborazione.',
      failedTitle: 'Impossibile creare la guida',
    },
  },
  privacyReview: {
    title: 'Controllo privacy',
    accept: 'Accetta',
    reject: 'Rifiuta',
    acceptItem: 'Accetta {{name}}',
    rejectItem: 'Rifiuta {{name}}',
    acceptAll: 'Accetta tutto',
    allReviewed: 'Tutto controllato',
    addRegion: 'Aggiungi area',
    regionTitle: 'Area {{number}}',
    regionDeleted: 'Area eliminata',
    maskShortened: 'Maschera accorciata',
    appearanceCount_one: '{{count}} occorrenza',
    appearanceCount_other: '{{count}} occorrenze',
    appearanceTitle: 'Occorrenza {{number}}',
    appearancePosition: 'occorrenza {{number}} di {{total}}',
    followsText: 'segue il testo',
    selectedMask: 'Maschera selezionata',
    startHandle: 'Inizio della maschera',
    endHandle: 'Fine della maschera',
    backToList: 'Tutte le maschere',
    style: 'Stile della maschera',
    styleChanged: 'Modificato per questa occorrenza',
    applyToAll: 'Applica a tutte',
    nothingFound: 'Nessun testo sensibile trovato',
    checkManually:
      'Guarda il video e aggiungi un’area su ciò che è privato, come nomi, indirizzi o foto.',
    styles: {
      blur: 'Sfocatura',
      solid: 'Tinta unita',
    },
    states: {
      accepted: 'Nascosto',
      rejected: 'Visibile',
      mixed: 'In parte',
    },
    patterns: {
      email: 'E-mail',
      phone: 'Telefono',
      cardNumber: 'Carta',
      iban: 'IBAN',
      token: 'Token',
      customText: 'Parola tua',
      manual: 'Manuale',
    },
    drawing: {
      instruction: 'Trascina sull’area da nascondere.',
      addCentered: 'Metti al centro',
    },
    follow: {
      title: 'Segui il contenuto',
      on: 'si sposta con esso',
      off: 'resta ferma',
      progress: 'analisi, {{percent}}%',
    },
    terms: {
      open: 'Trova e nascondi testo',
      title: 'Nascondi un nome o una parola',
      description: 'Ovunque compaia',
      explanation:
        'Il termine viene nascosto nel video e nel testo esportato. Maiuscole e accenti non contano.',
      label: 'Nome o parola',
      submit: 'Trova e nascondi',
      invalid:
        'Inserisci una parola o un numero di massimo {{limit}} caratteri.',
      searching: 'Ricerca nella registrazione',
      found_one: '«{{term}}» compare una volta e ora ha una maschera.',
      found_other: '«{{term}}» compare {{count}} volte e ora ha una maschera.',
      noMatchTitle: '«{{term}}» non compare sullo schermo',
      noMatchMessage:
        'Viene comunque rimosso dal testo esportato. Se lo vedi nel video, coprilo con un’area.',
      textOnly: 'Non compare sullo schermo',
      remove: 'Non nascondere più «{{term}}»',
      removed: '«{{term}}» non è più nascosto',
    },
    notReady: {
      title: 'Ricerca di dati privati',
      message: 'I suggerimenti compariranno qui al termine dell’elaborazione.',
      failedTitle: 'Questa registrazione non è stata analizzata',
    },
    corruptMasks: {
      title_one: '{{count}} maschera è illeggibile e non verrà applicata',
      title_other:
        '{{count}} maschere sono illeggibili e non verranno applicate',
    },
  },
  exportScreen: {
    title: 'Esporta',
    video: 'Video',
    documents: 'Documenti',
    preview: 'Anteprima',
    export: 'Esporta',
    exportCount_one: 'Esporta {{count}} file',
    exportCount_other: 'Esporta {{count}} file',
    chooseFormat: 'Scegli un formato',
    failureCount_one: '{{count}} esportazione non riuscita',
    failureCount_other: '{{count}} esportazioni non riuscite',
    trimmed:
      'La registrazione è tagliata. Viene esportata solo da {{start}} a {{end}}.',
    formats: {
      mp4Landscape: 'Video orizzontale',
      mp4Portrait: 'Video verticale',
      mp4Square: 'Video quadrato',
      html: 'Guida HTML',
      pdf: 'Manuale PDF',
      markdown: 'Markdown',
      screenshots: 'Screenshot',
      zip: 'Pacchetto di supporto ZIP',
    },
    noSteps: {
      title: 'I documenti richiedono almeno un passaggio',
      message:
        'Aggiungine uno alla guida. I video e il pacchetto di supporto non ne hanno bisogno.',
      trimmedMessage:
        'Il taglio esclude tutti i passaggi. Mantieni una parte più lunga o aggiungi un passaggio.',
      openGuide: 'Apri guida',
    },
    masks: {
      title: 'Applica maschere',
      off: 'I dati privati saranno visibili',
      offMessage:
        'Senza maschere, video e immagini mostrano tutto ciò che è sullo schermo e nulla viene silenziato. Il testo scritto resta oscurato.',
    },
    sound: {
      title: 'Includi audio',
      unavailable: 'Questa registrazione non ha audio',
      removed: 'I video saranno senza audio',
      unchecked: 'Dati privati non controllati',
      redacted: 'I dati privati rilevati sono silenziati',
      unchanged: 'Così come registrato',
    },
    report: {
      optional: 'Facoltativa',
      added: 'Aggiunta',
      formats: 'per Markdown e ZIP',
      explanation:
        'Questo testo apre il report Markdown e il pacchetto di supporto, insieme al modello del dispositivo e alla versione del sistema. I dati privati rilevati vengono oscurati.',
      placeholders: {
        actualBehavior:
          'Ad esempio: l’app si è bloccata quando ho toccato Salva.',
        expectedBehavior: 'Ad esempio: le mie modifiche vengono salvate.',
      },
      tooLong:
        'Troppo lungo per il salvataggio. Usa al massimo {{limit}} caratteri.',
      discardTitle: 'Scartare le ultime modifiche?',
      discardMessage:
        'Non è stato possibile salvarle. La segnalazione mantiene il testo salvato in precedenza.',
      discard: 'Scarta',
    },
    unreviewed: {
      title_one: '{{count}} suggerimento da rivedere',
      title_other: '{{count}} suggerimenti da rivedere',
      message:
        'Stepveil ha trovato dati che sembrano privati. Restano visibili se non li nascondi.',
      corruptMessage:
        'Una maschera illeggibile non nasconde nulla. Controlla il video e aggiungi le aree mancanti.',
      hideAll: 'Nascondi tutto ed esporta',
      review: 'Rivedi',
      keepVisible: 'Esporta senza nascondere',
    },
    narration: {
      title: 'La narrazione non è stata controllata',
      message:
        'Non è stato possibile trascriverla, quindi Stepveil non può silenziare i dati privati detti a voce.',
      remove: 'Rimuovi audio',
      keep: 'Mantieni audio',
    },
    progress: {
      label: 'Avanzamento dell’esportazione',
      queued: 'In attesa',
      running: 'Esportazione…',
      position: 'File {{number}} di {{total}}',
    },
    past: {
      title: 'Esportazioni precedenti',
      masked: 'con maschere',
      share: 'Condividi',
      save: 'Salva in una cartella',
      saveAsZip: 'Come unico file ZIP',
      saved: 'Copia salvata',
      shareItem: 'Condividi {{name}}',
      retryItem: 'Riprova {{name}}',
      deleteItem: 'Elimina {{name}}',
      itemOptions: 'Salva o elimina {{name}}',
      shareAnyway: 'Condividi comunque',
      saveAnyway: 'Salva comunque',
      deleteTitle: 'Eliminare questa esportazione?',
      deleteMessage:
        'Il progetto resta, così come le copie già condivise o salvate.',
    },
    outdated: {
      title: 'Creata prima della modifica delle maschere',
      message:
        'Questa esportazione può mostrare dati che hai nascosto in seguito. Esporta di nuovo per usare le maschere attuali.',
      exportAgain: 'Esporta di nuovo',
    },
    unmasked: {
      label: 'Senza maschere',
      title: 'Le maschere erano disattivate per questa esportazione',
      message:
        'Chi la apre vede tutto ciò che era sullo schermo, compresi i dati privati.',
      exportAgain: 'Esporta con maschere',
      retry: 'Esporta senza maschere',
    },
  },
  steps: {
    quotedLabel: '«{{label}}»',
    projectTitle: '{{first}}: {{last}}',
    onScreen: 'Nella schermata {{screen}}, {{verb}} {{rest}}.',
    tap: 'tocca {{target}}',
    tapAt: 'tocca {{target}} {{position}}',
    target: {
      highlighted: 'l’area evidenziata',
      neighbor: 'il controllo accanto a {{label}}',
      email: 'l’indirizzo email',
      phone: 'il numero di telefono',
    },
    position: {
      topLeft: 'in alto a sinistra',
      top: 'in alto',
      topRight: 'in alto a destra',
      left: 'a sinistra',
      middle: 'al centro',
      right: 'a destra',
      bottomLeft: 'in basso a sinistra',
      bottom: 'in basso',
      bottomRight: 'in basso a destra',
    },
    screenOpens: 'Si apre la schermata {{screen}}.',
    enter: 'Inserisci i tuoi dati',
    enterIn: 'Inserisci i tuoi dati in {{label}}',
    fillIn: 'compila il campo {{label}}',
    fillInHighlighted: 'compila il campo evidenziato',
    scroll: {
      up: 'scorri verso l’alto',
      down: 'scorri verso il basso',
      left: 'scorri verso destra',
      right: 'scorri verso sinistra',
    },
    scrollTo: '{{scroll}} fino a {{label}}',
    scrollUntil: '{{scroll}} finché non vedi {{label}}',
    scrollForMore: '{{scroll}} per vedere altro',
    open: 'Apri {{screen}}',
    continue: 'Vai alla vista successiva',
    goFrom: 'Vai da {{screen}} alla vista nell’immagine.',
    goToPictured: 'Vai alla vista nell’immagine.',
    back: 'Torna indietro',
    backTo: 'Torna a {{screen}}',
    leave: 'Chiudi la schermata {{screen}} per tornare dov’eri.',
    returnToPictured: 'Torna alla vista nell’immagine.',
    rotate: 'Ruota il dispositivo',
    result: 'Controlla il risultato',
    view: 'Controlla la schermata',
    compare: 'Controlla che la schermata corrisponda all’immagine.',
    compareScreen:
      'Controlla che la schermata {{screen}} corrisponda all’immagine.',
  },
  documents: {
    stepCount_one: '{{count}} passaggio',
    stepCount_other: '{{count}} passaggi',
    duration_one: 'Circa {{count}} minuto',
    duration_other: 'Circa {{count}} minuti',
    contents: 'Indice',
    zoomAlt: 'Dettaglio del passaggio {{number}}',
    screenAlt: 'Schermata intera del passaggio {{number}}',
    pageNumber: 'Pagina {{number}} di {{total}}',
    madeWith: 'Creato con Stepveil',
    overviewTitle: 'Schermata della registrazione',
    steps: 'Passaggi',
    transcript: 'Trascrizione',
    problemReport: 'Segnalazione del problema',
    actualBehavior: 'Cosa è successo',
    expectedBehavior: 'Cosa era previsto',
    deviceInfo: 'Informazioni sul dispositivo',
    deviceModel: 'Dispositivo',
    operatingSystem: 'Sistema operativo',
    recordedOn: 'Data di registrazione',
    length: 'Durata',
    fileSuffixes: {
      mp4Landscape: 'orizzontale',
      mp4Portrait: 'verticale',
      mp4Square: 'quadrato',
      html: 'guida',
      pdf: 'manuale',
      markdown: 'report',
      screenshots: 'screenshot',
      zip: 'pacchetto assistenza',
    },
  },
} satisfies typeof en;

export default {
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
};

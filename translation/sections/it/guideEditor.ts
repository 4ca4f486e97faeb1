export default {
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
    emptyTitle: 'Inserisci un titolo. Fino ad allora resta quello precedente.',
    tooLong_one: 'Troppo lungo per il salvataggio. Togli {{count}} carattere.',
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
    noSteps: 'Nessun passaggio trovato in questa registrazione. Aggiungili tu.',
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
};

export default {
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
};

export default {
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
};

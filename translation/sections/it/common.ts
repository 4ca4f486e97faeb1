export default {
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
};

export default {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  closeSheet: 'Fenster schließen',
  delete: 'Löschen',
  done: 'Fertig',
  open: 'Öffnen',
  retry: 'Wiederholen',
  undo: 'Rückgängig',
  loading: 'Wird geladen',
  today: 'Heute',
  yesterday: 'Gestern',
  decrease: '{{label}} verringern',
  increase: '{{label}} erhöhen',
  stepCount_one: '{{count}} Schritt',
  stepCount_other: '{{count}} Schritte',
  reviewCount: '{{count}} zu prüfen',
  detectionWarning: 'Die Erkennung kann etwas übersehen. Prüfe vor dem Teilen.',
  backToProject: 'Zurück zum Projekt',
  backToProjects: 'Zurück zu den Projekten',
  startFailed: 'Stepveil konnte nicht starten',
  tabs: {
    projects: 'Projekte',
    record: 'Aufnehmen',
    settings: 'Einstellungen',
  },
  crash: {
    title: 'Diese Ansicht funktioniert nicht mehr',
    message:
      'Deine Aufnahmen und Änderungen sind gespeichert. Geh zurück zu deinen Projekten und versuch es erneut.',
  },
  projectDeleted: {
    title: 'Dieses Projekt wurde gelöscht',
    message:
      'Aufnahme, Anleitung und Exporte sind nicht mehr auf diesem Gerät.',
  },
  deleteProject: {
    title: '„{{title}}“ löschen?',
    message:
      'Die Aufnahme, ihre Anleitung und alle Exporte werden gelöscht. Das lässt sich nicht rückgängig machen.',
  },
};

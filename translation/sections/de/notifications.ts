export default {
  processingDone: 'Deine Anleitung ist fertig',
  processingFailed: 'Deine Anleitung konnte nicht erstellt werden',
  exportDone: 'Dein Export ist fertig',
  exportFailed: 'Dein Export wurde nicht abgeschlossen',
  channelName: 'Fertige Anleitungen und Exporte',
};

export default {
  processingDone: 'La tua guida è pronta',
  processingFailed: 'Impossibile creare la guida',
  exportDone: 'L’esportazione è pronta',
  exportFailed: 'L’esportazione non è stata completata',
  channelName: 'Guide ed esportazioni completate',
};

export default {
  processingDone: 'Je handleiding is klaar',
  processingFailed: 'Je handleiding kon niet worden gemaakt',
  exportDone: 'Je export is klaar',
  exportFailed: 'Je export is niet voltooid',
  channelName: 'Voltooide handleidingen en exports',
};

export default {
  processingDone: 'Tu guía está lista',
  processingFailed: 'No se ha podido crear tu guía',
  exportDone: 'Tu exportación está lista',
  exportFailed: 'Tu exportación no ha terminado',
  channelName: 'Guías y exportaciones terminadas',
};

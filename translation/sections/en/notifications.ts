export default {
  processingDone: 'Your guide is ready',
  processingFailed: 'Your guide couldn’t be built',
  exportDone: 'Your export is ready',
  exportFailed: 'Your export didn’t finish',
  channelName: 'Finished guides and exports',
};

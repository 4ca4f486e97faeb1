export default {
  processingDone: 'Votre guide est prêt',
  processingFailed: 'Votre guide n’a pas pu être créé',
  exportDone: 'Votre export est prêt',
  exportFailed: 'Votre export n’a pas abouti',
  channelName: 'Guides et exports terminés',
};

export default {
  defaultProjectTitle: 'Schermopname',
  defaultStepTitle: 'Nieuwe stap',
};

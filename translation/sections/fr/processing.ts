export default {
  defaultProjectTitle: 'Enregistrement d’écran',
  defaultStepTitle: 'Nouvelle étape',
};

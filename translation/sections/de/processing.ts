export default {
  defaultProjectTitle: 'Bildschirmaufnahme',
  defaultStepTitle: 'Neuer Schritt',
};

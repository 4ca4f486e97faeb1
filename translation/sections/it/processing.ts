export default {
  defaultProjectTitle: 'Registrazione schermo',
  defaultStepTitle: 'Nuovo passaggio',
};

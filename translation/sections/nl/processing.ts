export default {
  defaultProjectTitle: 'Schermopname',
};

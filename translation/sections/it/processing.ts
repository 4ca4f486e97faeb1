export default {
  defaultProjectTitle: 'Registrazione schermo',
};

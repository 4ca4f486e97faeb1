export default {
  defaultProjectTitle: 'Enregistrement d’écran',
};

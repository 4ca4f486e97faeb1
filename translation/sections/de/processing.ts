export default {
  defaultProjectTitle: 'Bildschirmaufnahme',
};

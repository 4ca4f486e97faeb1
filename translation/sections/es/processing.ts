export default {
  defaultProjectTitle: 'Grabación de pantalla',
};

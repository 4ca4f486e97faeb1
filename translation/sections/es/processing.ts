export default {
  defaultProjectTitle: 'Grabación de pantalla',
  defaultStepTitle: 'Paso nuevo',
};

export default {
  defaultProjectTitle: 'Screen recording',
  defaultStepTitle: 'New step',
};

export default {
  defaultProjectTitle: 'Screen recording',
};

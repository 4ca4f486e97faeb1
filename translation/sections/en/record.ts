export default {
  checksHeading: 'Before you start',
  checks: {
    device: 'Device',
    storage: 'Storage',
    micPermission: 'Microphone',
    photoPermission: 'Photos',
    replayKit: 'Screen recording',
  },
  results: {
    pending: 'Checking',
    pass: 'Passed',
    warn: 'Warning',
    fail: 'Failed',
  },
  remedies: {
    requestMicrophone: 'Allow',
    openSystemSettings: 'Settings',
    manageStorage: 'Manage',
    checkAgain: 'Recheck',
  },
  narrationHeading: 'Narration',
  microphoneNarration: 'Microphone narration',
  transcriptionLanguage: 'Transcription language',
  recordOtherApp: 'Record another app',
  recordInApp: 'Record in app',
  stop: 'Stop',
  stopRecording: 'Stop recording',
  saving: 'Saving…',
  active: {
    title: 'Recording in progress',
    message:
      'Everything you do in Stepveil is being recorded. Tap Stop when you’re done.',
    withNarration: 'With narration',
    withoutNarration: 'Without narration',
  },
  broadcast: {
    title: 'Your screen is being recorded',
    message:
      'That includes every app you open and any notification that appears.',
    question: 'Recording another app?',
    openApp: 'Open the app and go through the steps.',
    stopIos: 'To stop, tap the red indicator at the top of the screen.',
    stopAndroid: 'To stop, use Stepveil’s notification or lock the screen.',
    comeBack: 'Come back to Projects and import the recording.',
    microphoneIos:
      'For another app, also tap Microphone in the dialog that opens.',
  },
  interrupted: {
    title: 'Your last recording stopped early',
    saved: 'Everything up to then is saved.',
    reasons: {
      background: 'You left Stepveil.',
      interruption: 'Your device interrupted it.',
      lowStorage: 'Storage was almost full.',
      lengthLimit: 'It reached the 60-minute limit.',
    },
  },
};

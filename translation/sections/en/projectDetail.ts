export default {
  panels: {
    overview: 'Project',
    transcript: 'Transcript',
    trim: 'Trim',
  },
  export: 'Export',
  narrated: 'narrated',
  showStep: 'Step {{number}}: {{title}}',
  sentenceCount_one: '{{count}} sentence',
  sentenceCount_other: '{{count}} sentences',
  transcriptHint:
    'Tap a sentence to jump to it. Detected private details are redacted in exports.',
  title: {
    label: 'Title',
    edit: 'Edit title',
    empty: 'Enter a title.',
    tooLong: 'Use at most {{limit}} characters.',
  },
  menu: {
    title: 'Project options',
    trim: 'Trim recording',
    trimDescription: 'Leave the start or end out of exports',
    reprocess: 'Process again',
    reprocessDescription: 'Look again for steps and private details',
    waitForExport: 'Available when the export has finished',
    delete: 'Delete project',
  },
  reprocess: {
    title: 'Process this recording again?',
    message:
      'Steps you haven’t edited are replaced. Your edited steps and privacy decisions are kept.',
  },
  processing: {
    title: 'Building your guide',
    queued: 'Waiting to start',
    importing: 'Importing',
    hint: 'You can keep using Stepveil while this runs.',
    percent: '{{percent}}%',
    foundCount_one: '{{count}} found',
    foundCount_other: '{{count}} found',
    timeLeft: {
      seconds: 'About {{amount}} s left',
      minutes: 'About {{amount}} min left',
    },
    stages: {
      transcription: 'Transcribe narration',
      interactions: 'Detect interactions',
      sensitiveText: 'Find sensitive text',
      steps: 'Build steps',
    },
    statuses: {
      pending: 'waiting',
      running: 'in progress',
      done: 'finished',
    },
  },
  notes: {
    noNarration: 'Recorded without narration',
    noSpeech: 'No speech was heard',
    transcriptionUnsupported:
      'Skipped: this device can’t transcribe this language',
    noInteractions: 'No taps or scrolls were detected',
  },
  links: {
    guide: 'Guide',
    guideDescription: 'Edit, reorder and merge',
    hiddenCount_one: '{{count}} hidden',
    hiddenCount_other: '{{count}} hidden',
    nothingHidden: 'Nothing hidden',
    nothingFound: 'Nothing found. Check it yourself.',
    trimmed: 'Trimmed for export',
  },
  trim: {
    summary: 'Keeping {{length}} of {{total}}',
    excludedStepCount_one: '{{count}} step left out',
    excludedStepCount_other: '{{count}} steps left out',
    explanation:
      'Applies to every export, steps and transcript included. The original recording never changes.',
    reset: 'Reset',
    startHandle: 'Trim start',
    endHandle: 'Trim end',
  },
  stopReasons: {
    background:
      'Recording stopped when you left Stepveil. To capture other apps, use “Record another app”.',
    interruption:
      'Recording was interrupted, for example by a call. Everything up to then is saved.',
    lowStorage:
      'Recording stopped because storage was almost full. Everything up to then is saved.',
    lengthLimit:
      'Recording stopped at the 60-minute limit. Start a new one for the rest.',
  },
  corruptRecords: {
    title_one: '{{count}} saved item can’t be read',
    title_other: '{{count}} saved items can’t be read',
    message:
      'The rest is intact. Check the guide and the masks before you export.',
  },
};

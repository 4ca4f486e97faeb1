export default {
  title: 'Export',
  video: 'Video',
  documents: 'Documents',
  preview: 'Preview',
  export: 'Export',
  exportCount_one: 'Export {{count}} file',
  exportCount_other: 'Export {{count}} files',
  chooseFormat: 'Choose a format',
  failureCount_one: '{{count}} export didn’t finish',
  failureCount_other: '{{count}} exports didn’t finish',
  trimmed:
    'This recording is trimmed. Exports contain only {{start}} to {{end}}.',
  formats: {
    mp4Landscape: 'Landscape video',
    mp4Portrait: 'Portrait video',
    mp4Square: 'Square video',
    html: 'HTML guide',
    pdf: 'PDF manual',
    markdown: 'Markdown',
    screenshots: 'Screenshots',
    zip: 'ZIP support package',
  },
  noSteps: {
    title: 'Documents need at least one step',
    message:
      'Add one to the guide. Videos and the support package work without steps.',
    trimmedMessage:
      'The trim leaves out every step. Keep more of the recording, or add a step.',
    openGuide: 'Open guide',
  },
  masks: {
    title: 'Apply masks',
    off: 'Private details will be visible',
    offMessage:
      'Without masks, videos and pictures show everything on screen and no speech is muted. Written text is still redacted.',
  },
  sound: {
    title: 'Include sound',
    unavailable: 'This recording has no sound',
    removed: 'Videos will be silent',
    unchecked: 'Not checked for private details',
    redacted: 'Detected private details are muted',
    unchanged: 'Exactly as recorded',
  },
  report: {
    optional: 'Optional',
    added: 'Added',
    formats: 'for Markdown and ZIP',
    explanation:
      'This comes first in the Markdown report and the support package, with your device model and system version. Detected private details are redacted.',
    placeholders: {
      actualBehavior: 'For example: The app froze when I tapped Save.',
      expectedBehavior: 'For example: My changes are saved.',
    },
    tooLong: 'Too long to save. Use at most {{limit}} characters.',
    discardTitle: 'Discard your latest changes?',
    discardMessage:
      'They couldn’t be saved. The report keeps the text that was saved before.',
    discard: 'Discard',
  },
  unreviewed: {
    title_one: '{{count}} suggestion isn’t reviewed',
    title_other: '{{count}} suggestions aren’t reviewed',
    message:
      'Stepveil found details that look private. They stay visible unless you hide them.',
    corruptMessage:
      'A mask that can’t be read hides nothing. Check the video and add a region where one is missing.',
    hideAll: 'Hide all and export',
    review: 'Review',
    keepVisible: 'Export without hiding',
  },
  narration: {
    title: 'The narration wasn’t checked',
    message:
      'It couldn’t be transcribed, so Stepveil can’t mute private details that were spoken aloud.',
    remove: 'Remove sound',
    keep: 'Keep sound',
  },
  progress: {
    label: 'Export progress',
    queued: 'Waiting',
    running: 'Exporting…',
    position: 'Exporting {{number}} of {{total}}',
  },
  past: {
    title: 'Past exports',
    masked: 'masked',
    share: 'Share',
    save: 'Save to a folder',
    saveAsZip: 'As one ZIP file',
    saved: 'Copy saved',
    shareItem: 'Share {{name}}',
    retryItem: 'Retry {{name}}',
    deleteItem: 'Delete {{name}}',
    itemOptions: 'Save or delete {{name}}',
    shareAnyway: 'Share anyway',
    saveAnyway: 'Save anyway',
    deleteTitle: 'Delete this export?',
    deleteMessage:
      'Your project is kept, and so are copies you’ve already shared or saved.',
  },
  outdated: {
    title: 'Made before the masks changed',
    message:
      'This export may show details that you’ve hidden since. Export again to use your current masks.',
    exportAgain: 'Export again',
  },
  unmasked: {
    label: 'Not masked',
    title: 'Masks were off for this export',
    message:
      'Anyone who opens it sees everything that was on screen, including private details.',
    exportAgain: 'Export with masks',
    retry: 'Export without masks',
  },
};

export default {
  empty: {
    title: 'No recordings yet',
    message:
      'Record your screen once and get a step-by-step guide with private details hidden.',
    privacyNote: 'Everything stays on this device',
    pendingTitle: 'Your first guide is one tap away',
    pendingMessage: 'Import a recording and Stepveil turns it into steps.',
  },
  search: {
    placeholder: 'Search titles and steps',
    clear: 'Clear search',
    noResultsTitle: 'No matching projects',
    noResultsMessage:
      'No title or step contains “{{query}}”. Check the spelling or try fewer words.',
    showAll: 'Show all projects',
  },
  sort: {
    title: 'Sort projects',
    orders: {
      newest: 'Newest first',
      oldest: 'Oldest first',
      title: 'Title, A to Z',
      duration: 'Longest first',
    },
  },
  status: {
    recording: 'Recording',
    importing: 'Importing',
    processing: 'Processing',
    ready: 'Ready',
    failed: 'Failed',
  },
  totals: {
    projects_one: '<figure>{{count, number}}</figure> project',
    projects_other: '<figure>{{count, number}}</figure> projects',
    steps_one: '<figure>{{count, number}}</figure> step',
    steps_other: '<figure>{{count, number}}</figure> steps',
    duration: '<figure>{{duration}}</figure> recorded',
    size: '<figure>{{size}}</figure>\u00a0on\u00a0this\u00a0device',
  },
  import: {
    ready_one: 'A recording is ready to import',
    ready_other: '{{count}} recordings are ready to import',
    withNarration: 'with narration',
    import: 'Import',
    importAll: 'Import all',
    importing: 'Importing…',
    done: 'Recording imported',
    failed: 'The import didn’t finish',
    discard: 'Discard',
    discardTitle: 'Discard this recording?',
    discardMessage:
      'Its video is deleted from this device. You can’t undo this.',
  },
  interrupted: {
    title_one: 'A recording was interrupted',
    title_other: '{{count}} recordings were interrupted',
    message: 'Stepveil may be able to repair what was recorded.',
    openSettings: 'Repair in Settings',
  },
  unreadable: {
    title_one: 'A project can’t be opened',
    title_other: '{{count}} projects can’t be opened',
    message:
      'The saved details are damaged. The files are kept until you delete them, and your other projects aren’t affected.',
    deleteTitle_one: 'Delete the damaged project?',
    deleteTitle_other: 'Delete {{count}} damaged projects?',
    deleteMessage_one:
      'This deletes its recording and exports. You can’t undo this.',
    deleteMessage_other:
      'This deletes their recordings and exports. You can’t undo this.',
  },
};

export default {
  defaultsHeading: 'Defaults',
  language: 'Guide language',
  videoShape: 'Video shape',
  videoFormats: {
    mp4Landscape: 'Landscape',
    mp4Portrait: 'Portrait',
    mp4Square: 'Square',
  },
  refineWording: 'Refine wording',
  refineWordingDetail: 'Uses this device’s own language model',
  storage: {
    heading: 'Storage',
    used: '{{size}} used',
    measuring: 'Measuring…',
    failed: 'Storage couldn’t be measured',
    videoBytes: 'Videos',
    exportBytes: 'Exports',
    imageBytes: 'Images',
  },
  interrupted: {
    title: 'Interrupted recording',
    message:
      'It ended before it was fully saved. Repair keeps the part that still plays.',
    unreadable:
      'No part of it can be played, so it can’t be repaired. Delete it to free the space.',
    repair: 'Repair',
    repaired: 'Repaired and ready to import',
    show: 'Show',
    deleteTitle: 'Delete this recording?',
  },
  aboutHeading: 'About Stepveil {{appVersion}}',
  deleteAll: {
    button: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This deletes every recording, guide and export in Stepveil and resets your settings. Files you shared or saved elsewhere stay there. You can’t undo this.',
    confirm: 'Delete everything',
    done: 'All data deleted',
  },
  licenses: {
    title: 'Open-source licences',
    introduction:
      'Stepveil is built with this software. Thank you to everyone who made it.',
  },
  privacy: {
    title: 'Privacy',
    heading: 'How your data stays private',
    storage: {
      title: 'Stored only on this device',
      message:
        'Recordings, transcripts, guides and exports stay inside Stepveil. They’re left out of backups, so export what you want to keep.',
    },
    network: {
      title: 'No account, no tracking',
      message:
        'Stepveil has no ads or analytics, uploads nothing and works fully offline.',
    },
    analysis: {
      title: 'Analysed on this device',
      message:
        'Speech, text on screen and wording are all handled by your device itself.',
    },
    masks: {
      title: 'Masks protect your exports',
      message:
        'The masks you accept become a permanent part of exported videos and pictures. Your original recording is never changed.',
    },
    sharing: {
      title: 'You decide what’s shared',
      message: 'A file leaves Stepveil only when you share or save it.',
    },
    limits:
      'Stepveil looks for e-mail addresses, phone numbers, card numbers, IBANs and long tokens. Hide names, addresses and faces yourself.',
  },
};

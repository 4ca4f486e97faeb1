export default {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    closeSheet: 'Close sheet',
    delete: 'Delete',
    done: 'Done',
    open: 'Open',
    retry: 'Retry',
    undo: 'Undo',
    loading: 'Loading',
    today: 'Today',
    yesterday: 'Yesterday',
    decrease: 'Decrease {{label}}',
    increase: 'Increase {{label}}',
    stepCount_one: '{{count}} step',
    stepCount_other: '{{count}} steps',
    reviewCount: '{{count}} to review',
    detectionWarning: 'Detection can miss items. Review before sharing.',
    backToProject: 'Back to project',
    backToProjects: 'Back to Projects',
    startFailed: 'Stepveil couldn’t start',
    tabs: {
      projects: 'Projects',
      record: 'Record',
      settings: 'Settings',
    },
    crash: {
      title: 'This screen stopped working',
      message:
        'Your recordings and edits are saved. Go back to your projects and try again.',
    },
    projectDeleted: {
      title: 'This project was deleted',
      message: 'Its recording, guide and exports are no longer on this device.',
    },
    deleteProject: {
      title: 'Delete “{{title}}”?',
      message:
        'This deletes the recording, its guide and all its exports. You can’t undo this.',
    },
  },
  errors: {
    'app/unknown': {
      title: 'Something went wrong',
      remedy: 'Try again. If it keeps happening, close and reopen Stepveil.',
    },
    'capture/busy': {
      title: 'A recording is in progress',
      remedy: 'Stop it first, then try again.',
    },
    'capture/declined': {
      title: 'Screen recording wasn’t allowed',
      remedy: 'Start again and allow it when your device asks.',
    },
    'capture/failed': {
      title: 'The screen couldn’t be recorded',
      remedy: 'End any call or screen sharing, then try again.',
    },
    'capture/no-video': {
      title: 'Nothing was recorded',
      remedy: 'Record again and wait a few seconds before you stop.',
    },
    'capture/unavailable': {
      title: 'Screen recording isn’t available',
      remedy: 'The checks on the Record tab show what to fix.',
    },
    'export/failed': {
      title: 'The export didn’t finish',
      remedy: 'Your project is unchanged. Try again.',
    },
    'export/file-missing': {
      title: 'The exported file is missing',
      remedy: 'Export it again.',
    },
    'export/no-steps': {
      title: 'The guide has no steps',
      remedy: 'Add a step, or export a video instead.',
    },
    'export/not-ready': {
      title: 'This project isn’t ready to export',
      remedy: 'Wait until it has been checked for private details.',
    },
    'export/storage-full': {
      title: 'Not enough free storage',
      remedy: 'Delete old exports or projects, then export again.',
    },
    'export/unreviewed': {
      title: 'Some suggestions aren’t reviewed',
      remedy: 'Accept or reject them, then export again.',
    },
    'guide/merge-too-long': {
      title: 'These steps are too long to merge',
      remedy: 'Shorten their instructions or select fewer steps.',
    },
    'inbox/unavailable': {
      title: 'Recordings of other apps can’t be read',
      remedy: 'Nothing was deleted. Try again, or restart your device.',
    },
    'input/invalid': {
      title: 'That change can’t be saved',
      remedy: 'Check what you entered and try again.',
    },
    'job/cancelled': {
      title: 'Cancelled',
      remedy: 'You can start again at any time.',
    },
    'job/interrupted': {
      title: 'Stepveil was interrupted',
      remedy: 'Try again and keep the app open until it finishes.',
    },
    'recognition/failed': {
      title: 'The text on screen couldn’t be read',
      remedy: 'Your recording is safe. Try again.',
    },
    'share/failed': {
      title: 'The file couldn’t be shared',
      remedy: 'Try again, or choose another app or location.',
    },
    'storage/full': {
      title: 'Your device is out of storage',
      remedy: 'Free up some space, then try again.',
    },
    'storage/newer-version': {
      title: 'Your projects need a newer Stepveil',
      remedy:
        'They were saved by a later version and haven’t been changed. Update the app to open them.',
    },
    'storage/not-found': {
      title: 'That item no longer exists',
      remedy: 'Go back and choose another.',
    },
    'storage/write-failed': {
      title: 'Stepveil couldn’t save to this device',
      remedy: 'Check your free storage, then try again.',
    },
    'transcription/failed': {
      title: 'The narration couldn’t be transcribed',
      remedy: 'Your recording is safe. Try again.',
    },
    'video/missing': {
      title: 'The recording’s video is missing',
      remedy: 'It’s no longer on this device. Make a new recording.',
    },
    'video/too-long': {
      title: 'This recording is longer than 65 minutes',
      remedy: 'It’s kept, but can’t become a guide. Record in shorter parts.',
    },
    'video/unreadable': {
      title: 'This video can’t be played',
      remedy: 'The file may be damaged. Try again, or make a new recording.',
    },
    'wording/failed': {
      title: 'The wording couldn’t be refined',
      remedy: 'Your steps are unchanged. Try again, or edit them yourself.',
    },
  },
  captureChecks: {
    deviceReady: 'Ready to record',
    deviceUnsupported:
      'This device can’t record its screen. Use a phone or tablet.',
    storageFree: '{{size}} free',
    storageLow: 'Only {{size}} free. A long recording may stop early.',
    storageFull: 'Only {{size}} free. Recording needs {{requiredSize}}.',
    microphoneOff: 'Narration is off',
    microphoneGranted: 'Ready for narration',
    microphoneDenied: 'Not allowed. Records without narration.',
    photosGranted: 'Can save exports',
    photosRequestable: 'Asks when you first save an export',
    photosDenied: 'Not allowed. You can still share exports.',
    availability: {
      available: 'Available',
      restricted:
        'Restricted on this device. Allow screen recording in the system settings.',
      busy: 'The screen is already being recorded or mirrored. Stop that first.',
      broadcasting:
        'Stepveil is recording another app. Stop that recording first.',
    },
  },
  notifications: {
    processingDone: 'Your guide is ready',
    processingFailed: 'Your guide couldn’t be built',
    exportDone: 'Your export is ready',
    exportFailed: 'Your export didn’t finish',
    channelName: 'Finished guides and exports',
  },
  processing: {
    defaultProjectTitle: 'Screen recording',
    defaultStepTitle: 'New step',
  },
  projects: {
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
  },
  record: {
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
  },
  settings: {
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
  },
  player: {
    play: 'Play',
    pause: 'Pause',
    position: 'Playback position',
    previousFrame: 'Previous frame',
    nextFrame: 'Next frame',
    enterFullScreen: 'Full screen',
    exitFullScreen: 'Exit full screen',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    zoomedVideo: 'Zoomed video',
    loadingVideo: 'Loading video',
    reloadVideo: 'Reload video',
    videoUnavailable: 'The video isn’t available',
    useCurrentTime: 'Use current time',
    edges: {
      startMs: 'Start',
      endMs: 'End',
    },
    rectActions: {
      moveUp: 'Move up',
      moveDown: 'Move down',
      moveLeft: 'Move left',
      moveRight: 'Move right',
      increaseWidth: 'Make wider',
      decreaseWidth: 'Make narrower',
      increaseHeight: 'Make taller',
      decreaseHeight: 'Make shorter',
    },
  },
  projectDetail: {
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
  },
  guideEditor: {
    title: 'Guide',
    stepList: 'Steps',
    storyboard: 'Storyboard',
    stepNumber: 'Step {{number}}',
    stepPosition: 'Step {{number}} of {{total}}',
    previousStep: 'Previous step',
    nextStep: 'Next step',
    screenshot: 'Screenshot of step {{number}}',
    viewScreenshot: 'View screenshot of step {{number}}',
    actions: {
      add: 'Add step',
      select: 'Select',
      refine: 'Refine wording',
      regenerate: 'Regenerate',
    },
    marks: {
      edited: 'Edited',
      trimmed: 'Trimmed',
      unsaved: 'Not saved',
    },
    step: {
      titleLabel: 'Title',
      instructionLabel: 'Instruction',
      titlePlaceholder: 'Name this step',
      instructionPlaceholder: 'Describe what to do here',
      emptyTitle: 'Enter a title. Until then, the step keeps its previous one.',
      tooLong_one: 'Too long to save. Remove {{count}} character.',
      tooLong_other: 'Too long to save. Remove {{count}} characters.',
      trimmedNotice:
        'This step is in a trimmed part of the recording, so exports leave it out.',
      options: 'Step options',
      moveEarlier: 'Move earlier',
      moveLater: 'Move later',
      moved: 'Moved to position {{number}}',
      delete: 'Delete step',
    },
    deleted_one: 'Step deleted',
    deleted_other: '{{count}} steps deleted',
    unsaved: {
      title: 'Step {{number}} has unsaved text',
      message:
        'If you leave now, the guide keeps the text that was last saved.',
      fixFirst: 'Step {{number}} has unsaved text. Fix it first.',
      showStep: 'Show step',
      discard: 'Discard and leave',
    },
    selection: {
      title: 'Select steps',
      count_one: '{{count}} selected',
      count_other: '{{count}} selected',
      cancel: 'Cancel selection',
      selectAll: 'Select all',
      deselectAll: 'Deselect all',
      hintTitle: 'Merge or delete steps',
      hint: 'Select two or more steps to see how they read as one.',
    },
    merge: {
      action: 'Merge',
      actionWithCount: 'Merge {{count}} steps',
      preview: 'After merging',
      done: '{{count}} steps merged',
    },
    progress: {
      refinement: 'Refining wording',
      regeneration: 'Regenerating guide',
      update: 'Updating guide',
    },
    refine: {
      done_one: 'Wording refined in {{count}} step',
      done_other: 'Wording refined in {{count}} steps',
      unchanged: 'Nothing to change. The wording is already clear.',
    },
    regenerate: {
      title: 'Regenerate guide?',
      message:
        'This replaces all steps with new ones built from the recording.',
      messageWithEdits_one:
        'The step you edited stays as it is. All other steps are replaced with new ones built from the recording.',
      messageWithEdits_other:
        'The {{count}} steps you edited stay as they are. All other steps are replaced with new ones built from the recording.',
      done: 'Guide regenerated',
      noSteps: 'No steps were found in this recording. Add them yourself.',
    },
    frame: {
      addTitle: 'Add step',
      change: 'Change frame',
      hint: 'Choose the frame for this step.',
      confirm: 'Use this frame',
    },
    highlight: {
      title: 'Highlight',
      area: 'Highlighted area',
      move: 'Move highlight',
      add: 'Add highlight',
      remove: 'Remove',
      removed: 'Highlight removed',
      moveHint: 'Drag the highlight to move it, or a corner to resize it.',
      drawHint:
        'Drag across the picture to highlight what matters in this step.',
    },
    preview: {
      open: 'Preview guide',
      title: 'Preview',
      document: 'HTML guide',
      loadingTitle: 'Preparing the preview',
      loadingMessage:
        'You’ll see the guide as your readers will, with masks applied.',
      unreviewed_one: '{{count}} suggestion isn’t reviewed or masked yet.',
      unreviewed_other: '{{count}} suggestions aren’t reviewed or masked yet.',
      emptyTitle: 'Nothing to preview',
      emptyMessage:
        'The exported part of the recording has no steps. Add one, or change the trim.',
    },
    empty: {
      title: 'No steps yet',
      message:
        'Add a step from any frame, or let Stepveil build the guide from the recording again.',
    },
    notReady: {
      title: 'Building your guide',
      message: 'Steps appear here as soon as the recording has been processed.',
      failedTitle: 'The guide couldn’t be built',
    },
  },
  privacyReview: {
    title: 'Privacy review',
    accept: 'Accept',
    reject: 'Reject',
    acceptItem: 'Accept {{name}}',
    rejectItem: 'Reject {{name}}',
    acceptAll: 'Accept all',
    allReviewed: 'All reviewed',
    addRegion: 'Add region',
    regionTitle: 'Region {{number}}',
    regionDeleted: 'Region deleted',
    maskShortened: 'Mask shortened',
    appearanceCount_one: '{{count}} appearance',
    appearanceCount_other: '{{count}} appearances',
    appearanceTitle: 'Appearance {{number}}',
    appearancePosition: 'appearance {{number}} of {{total}}',
    followsText: 'follows the text as it moves',
    selectedMask: 'Selected mask',
    startHandle: 'Mask start',
    endHandle: 'Mask end',
    backToList: 'All masks',
    style: 'Mask style',
    styleChanged: 'Changed for this appearance',
    applyToAll: 'Apply to all',
    nothingFound: 'No sensitive text found',
    checkManually:
      'Play the video and add a region over anything private, such as names, addresses or photos.',
    styles: {
      blur: 'Blur',
      solid: 'Solid',
    },
    states: {
      accepted: 'Hidden',
      rejected: 'Visible',
      mixed: 'Partly hidden',
    },
    patterns: {
      email: 'E-mail',
      phone: 'Phone',
      cardNumber: 'Card',
      iban: 'IBAN',
      token: 'Token',
      customText: 'Your word',
      manual: 'Manual',
    },
    drawing: {
      instruction: 'Drag over the area you want to hide.',
      addCentered: 'Place in centre',
    },
    follow: {
      title: 'Follow content',
      on: 'moves with the content',
      off: 'stays in place',
      progress: 'tracking, {{percent}}%',
    },
    terms: {
      open: 'Find and hide text',
      title: 'Hide a name or word',
      description: 'Everywhere it appears',
      explanation:
        'It’s hidden wherever it appears, in the video and in exported text. Capitals and accents don’t matter.',
      label: 'Name or word',
      submit: 'Find and hide',
      invalid: 'Enter a word or number of up to {{limit}} characters.',
      searching: 'Searching the recording',
      found_one: '“{{term}}” was found once and is now masked.',
      found_other: '“{{term}}” was found {{count}} times and is now masked.',
      noMatchTitle: '“{{term}}” wasn’t found on screen',
      noMatchMessage:
        'It’s still removed from exported text. If you can see it in the video, add a region over it.',
      textOnly: 'Not found on screen',
      remove: 'Stop hiding “{{term}}”',
      removed: '“{{term}}” is no longer hidden',
    },
    notReady: {
      title: 'Looking for private details',
      message:
        'Suggestions appear here as soon as the recording has been processed.',
      failedTitle: 'This recording hasn’t been checked',
    },
    corruptMasks: {
      title_one: '{{count}} mask can’t be read and won’t be applied',
      title_other: '{{count}} masks can’t be read and won’t be applied',
    },
  },
  exportScreen: {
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
  },
  steps: {
    quotedLabel: '“{{label}}”',
    projectTitle: '{{first}}: {{last}}',
    onScreen: 'On the {{screen}} screen, {{verb}} {{rest}}.',
    tap: 'tap {{target}}',
    tapAt: 'tap {{target}} {{position}}',
    target: {
      highlighted: 'the highlighted area',
      neighbor: 'the control next to {{label}}',
      email: 'the email address',
      phone: 'the phone number',
    },
    position: {
      topLeft: 'at the top left',
      top: 'at the top',
      topRight: 'at the top right',
      left: 'on the left',
      middle: 'in the middle',
      right: 'on the right',
      bottomLeft: 'at the bottom left',
      bottom: 'at the bottom',
      bottomRight: 'at the bottom right',
    },
    screenOpens: 'The {{screen}} screen opens.',
    enter: 'Enter your details',
    enterIn: 'Enter your details in {{label}}',
    fillIn: 'fill in the {{label}} field',
    fillInHighlighted: 'fill in the highlighted field',
    scroll: {
      up: 'scroll up',
      down: 'scroll down',
      left: 'swipe right',
      right: 'swipe left',
    },
    scrollTo: '{{scroll}} to {{label}}',
    scrollUntil: '{{scroll}} until you see {{label}}',
    scrollForMore: '{{scroll}} to see more',
    open: 'Open {{screen}}',
    continue: 'Go to the next view',
    goFrom: 'Go from {{screen}} to the view in the picture.',
    goToPictured: 'Go to the view in the picture.',
    back: 'Go back',
    backTo: 'Go back to {{screen}}',
    leave: 'Close the {{screen}} screen to return to where you were.',
    returnToPictured: 'Return to the view in the picture.',
    rotate: 'Turn your device',
    result: 'Check the result',
    view: 'Review the screen',
    compare: 'Check that your screen looks like the picture.',
    compareScreen: 'Check that the {{screen}} screen looks like the picture.',
  },
  documents: {
    stepCount_one: '{{count}} step',
    stepCount_other: '{{count}} steps',
    duration_one: 'About {{count}} minute',
    duration_other: 'About {{count}} minutes',
    contents: 'Contents',
    zoomAlt: 'Close-up for step {{number}}',
    screenAlt: 'Whole screen for step {{number}}',
    pageNumber: 'Page {{number}} of {{total}}',
    madeWith: 'Made with Stepveil',
    overviewTitle: 'Screen in the recording',
    steps: 'Steps',
    transcript: 'Transcript',
    problemReport: 'Problem report',
    actualBehavior: 'What happened',
    expectedBehavior: 'What was expected',
    deviceInfo: 'Device information',
    deviceModel: 'Device',
    operatingSystem: 'Operating system',
    recordedOn: 'Recorded on',
    length: 'Length',
    fileSuffixes: {
      mp4Landscape: 'landscape',
      mp4Portrait: 'portrait',
      mp4Square: 'square',
      html: 'guide',
      pdf: 'manual',
      markdown: 'report',
      screenshots: 'screenshots',
      zip: 'support package',
    },
  },
};

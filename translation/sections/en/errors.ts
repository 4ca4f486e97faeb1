export default {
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
};

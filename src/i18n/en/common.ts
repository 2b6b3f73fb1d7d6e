export const common = {
  appName: 'Rosette',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  loading: 'Loading',
  notNow: 'Not now',
  ok: 'OK',
  retry: 'Retry',
  save: 'Save',
  scan: 'Scan',
  unlock: 'Unlock',
  unlockSection: 'Unlock {{section}}',
  errorTitle: 'That didn’t load',
  offlineTitle: 'No connection',
  offlineBanner:
    'You’re offline. You can still browse saved notes and scan new ones.',
  rateAsOf: '{{currency}} rate as of {{date}}',
  rateUnavailable: 'Shown in USD until the {{currency}} rate loads',
  yearRange: '{{first}}–{{last}}',
  openYearRange: 'Since {{first}}',
  noValue: 'No estimate',
  traits: { star: 'Star', replacement: 'Replacement', error: 'Error' },
  noteCount_one: '{{count, number}} note',
  noteCount_other: '{{count, number}} notes',
  disclaimer:
    'AI-generated for reference only. Not an appraisal or an authenticity guarantee. Have high-value notes graded professionally.',
  crash: {
    title: 'Something went wrong',
    message:
      'Rosette ran into a problem. Your album and any waiting photos are safe.',
    action: 'Back to my album',
  },
  deleteNote: {
    title: 'Delete this note?',
    message:
      '{{name}} and its photos will be removed from your album. This can’t be undone.',
    confirm: 'Delete note',
    done: 'Note deleted',
  },
} as const;

export const categories = {
  us: 'US Currency',
  world: 'World Banknotes',
  vintage: 'Vintage & Obsolete',
  commemorative: 'Commemorative',
  errorStar: 'Error & Star Notes',
  military: 'Military & Emergency',
  replica: 'Replicas & Novelty',
} as const;

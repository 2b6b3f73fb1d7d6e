import { reportAuthenticity } from './reportAuthenticity';
import { reportDetails } from './reportDetails';
import { reportValue } from './reportValue';

export const report = {
  title: 'Report',
  actions: {
    share: 'Share',
    more: 'More actions',
    editNotes: 'Edit notes',
    correct: 'Correct details',
    correctHint: 'Year, serial, grade and traits',
    ownValue: 'Your value and certificate',
    analyzeAgain: 'Analyze again',
    analyzeAgainHint: 'Keeps your edits',
    firstAnalysisHint: 'Keeps your edits. Uses a scan only if it works.',
  },
  missing: {
    title: 'This note is gone',
    message: 'It was deleted, perhaps on another phone.',
    action: 'Back to my album',
  },
  analysis: {
    pending: 'Analyzing your photos again…',
    queued: 'Your new photo is on its way. The report will update by itself.',
    awaitingQuota:
      'You’ve used all of today’s scans, so your new photo will be sent at {{time}}.',
    uploadFailed: 'Your new photo couldn’t be sent.',
    review: 'Review',
    done: 'Report updated',
    failed: 'The new analysis didn’t work out. Your report is unchanged.',
  },
  photos: {
    front: {
      name: 'Front',
      add: 'Add front',
      description: 'Front of the note',
      show: 'Show the front',
      enlarge: 'Enlarge the front',
    },
    back: {
      name: 'Back',
      add: 'Add back',
      description: 'Back of the note',
      show: 'Show the back',
      enlarge: 'Enlarge the back',
    },
    original: 'Original photo',
    rotate: 'Rotate',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    unavailable: 'This photo will load when Rosette can be reached.',
  },
  summary: {
    notYourNote: 'Not your note?',
    changeCategory: 'Category: {{category}}. Change',
    category: 'Category',
    automatic: 'Automatic',
    automaticHint: 'Rosette picks the category from the report',
    moved: 'Moved to {{category}}',
    ifMatchIsRight: '{{status}}, if the match is right',
    noScore: 'Not scored',
    score: '{{score}} of 100',
  },
  match: {
    strong: 'Strong match',
    likely: 'Likely match',
    partial: 'Partial match',
    owner: 'Identified by you',
  },
  tender: {
    current: 'Can still be spent',
    exchangeable: 'No longer spent, but can still be exchanged',
    withdrawn: 'Can no longer be spent or exchanged',
    replica: 'Not real money, so it can’t be spent',
    specimen: 'A specimen, so it can’t be spent',
    suspicious: 'Have it examined before you spend it',
  },
  notices: {
    likely:
      'This is probably your note, but the photo doesn’t rule out similar ones.',
    partial:
      'Rosette read the country and value, but couldn’t tell which design this is.',
    addFront: 'A photo of the front would help.',
    addBack: 'A photo of the back would help.',
    addLight: 'A sharper photo in more light would help.',
    compare: 'Compare matches',
    search: 'Find it in the catalog',
    sidesDisagree:
      'The two photos seem to show different notes. For a reliable report, scan both sides of one note.',
    duplicate_one: 'Another note in your album has this serial number.',
    duplicate_other:
      '{{count}} other notes in your album have this serial number.',
    viewDuplicate: 'View',
  },
  ...reportDetails,
  ...reportValue,
  ...reportAuthenticity,
  history: { title: 'History' },
  owner: {
    title: 'Your notes',
    empty: 'Add what you paid, where you keep it, or how it came to you.',
    pricePaid: 'Price paid',
    acquiredOn: 'Acquired',
    storageLocation: 'Kept in',
    scannedOn: 'Scanned',
  },
} as const;

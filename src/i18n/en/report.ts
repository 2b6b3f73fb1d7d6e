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
  },
  missing: {
    title: 'This note is gone',
    message: 'It was deleted, perhaps on another phone.',
    action: 'Back to my album',
  },
  analysis: {
    pending: 'Analyzing your photos again…',
    queued: 'Your new photo is on its way. The report will update by itself.',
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
  identity: {
    title: 'Identity',
    country: 'Country',
    issuer: 'Issuer',
    series: 'Series',
    pickNumber: 'Pick number',
    pickValue: 'P-{{number}}',
    signatures: 'Signatures',
    replicaDetails: 'These details describe the design that was matched.',
    missingDetails:
      'Printer, material, size and security features appear once the note is matched to a design in the catalog.',
  },
  production: {
    title: 'How it’s made',
    replicaTitle: 'How the matched design is made',
    printer: 'Printer',
    material: 'Material',
    size: 'Size',
    sizeMm: '{{long}} × {{short}} mm',
    sizeInches: '{{long}} × {{short}} in, drawn to scale beside a bank card',
    bankCard: 'Bank card',
    features: 'Security features',
    featureCount_one: '{{count}} to look for',
    featureCount_other: '{{count}} to look for',
    featuresHint: 'Tap one to learn what it is.',
    howToCheck: 'How to check it',
  },
  serial: {
    title: 'Serial number',
    copy: 'Copy serial number {{serial}}',
    copied: 'Serial number copied',
    corrected: 'Entered by you',
    unread:
      'No serial number could be read with certainty. It may be on the other side, or too faint in the photo.',
    unreadOnBothSides: 'No serial number could be read with certainty.',
    none: 'You marked this note as having no serial number.',
    enter: 'Enter the serial',
  },
  traits: {
    title: 'Special traits',
    none: 'No star, replacement mark or printing error was found.',
    hint: 'Tap one to learn what it means.',
    star: {
      name: 'Star note',
      description:
        'A star in the serial number marks a note printed to replace one that was spoiled in production. Fewer are made, so collectors often pay more, above all for old series and crisp notes.',
    },
    replacement: {
      name: 'Replacement',
      description:
        'This note took the place of one that was spoiled in printing. Printers mark replacements with a star or a reserved letter in the serial number, and they are scarcer than regular notes.',
    },
    specimen: {
      name: 'Specimen',
      description:
        'Issuers send specimens to banks to show what a new note looks like. A specimen is an official print and not a replica, but it can’t be spent. The overprint is easy to fake, so have it examined.',
    },
    mismatched_serials: {
      name: 'Error: mismatched serials',
      description:
        'The two serial numbers on this note differ. A stuck numbering wheel can cause that, and so can a counterfeit or a note pieced together from two. Compare them yourself, then ask an expert.',
    },
    miscut: {
      name: 'Error: miscut',
      description:
        'The design runs off one edge and leaves a wide margin at the other. Notes cut by hand from uncut sheets look the same, so an expert has to confirm it.',
    },
    inverted_overprint: {
      name: 'Error: inverted overprint',
      description:
        'The serial numbers are upside down, because the sheet went through the last press the wrong way round. Have an expert confirm it.',
    },
    other: {
      name: 'Printing error',
      description:
        'You marked this note as having a printing error. An error adds value only once an expert confirms that it happened at the printer.',
    },
    low: {
      name: 'Low serial',
      description:
        'One of the first notes of its run. The lower the number, the more collectors want it.',
    },
    solid: {
      name: 'Solid serial',
      description:
        'Every digit is the same, as in 77777777. It is among the most sought-after patterns.',
    },
    radar: {
      name: 'Radar serial',
      description: 'The digits read the same both ways, as in 12344321.',
    },
    repeater: {
      name: 'Repeater serial',
      description: 'A group of digits repeats, as in 48134813.',
    },
    ladder: {
      name: 'Ladder serial',
      description: 'The digits climb or fall in order, as in 12345678.',
    },
    binary: {
      name: 'Binary serial',
      description: 'Only two different digits appear, as in 10010110.',
    },
  },
  value: {
    title: 'Value',
    basis: {
      face: 'Face value',
      estimate: 'Estimated value',
      sales: 'Value from sales',
      owner: 'Your value',
    },
    fromSales_one: 'From {{count}} recorded sale of a similar note.',
    fromSales_other: 'From {{count}} recorded sales of similar notes.',
    fromOwner: 'You set this value yourself.',
    asOf: 'As of {{date}}.',
    none: 'Rosette has no reliable prices for this note, and won’t guess.',
    noneForReplica: 'A replica doesn’t take the value of the note it imitates.',
    setOwn: 'Set your own value',
    editOwn: 'Edit your value',
    gradingAdvice:
      'This note could be valuable. Have it graded professionally before you sell or insure it.',
    trend: { up: 'Rising', flat: 'Steady', down: 'Falling' },
    rarity: 'Rarity',
    rarities: {
      common: 'Common',
      scarce: 'Scarce',
      rare: 'Rare',
      very_rare: 'Very rare',
    },
    grade: 'Grade',
    gradeAndRarity: 'Grade and rarity',
    gradeRange: '{{low}} to {{high}}',
    certificate: 'Certificate',
  },
  grades: {
    G: 'Good',
    VG: 'Very Good',
    F: 'Fine',
    VF: 'Very Fine',
    XF: 'Extremely Fine',
    AU: 'About Uncirculated',
    UNC: 'Uncirculated',
  },
  sales: {
    title: 'Sold listings',
    locked: 'Recent sold prices',
    none: 'No sales of this note are on record. If you’ve seen one, add it. It affects only your own note.',
    tooFewForTrend: 'There are too few sales to show a trend.',
    record: 'Record a sale',
    own: 'Added by you',
    showAll: 'Show all {{count}}',
    openFailed: 'That listing couldn’t be opened.',
    remove: 'Remove {{title}}',
    removeTitle: 'Remove this sale?',
    removeMessage: 'It will no longer count toward this note’s value.',
    removeConfirm: 'Remove sale',
    removed: 'Sale removed',
  },
  authenticity: {
    title: 'Authenticity',
    gauge: 'Authenticity score',
    outOf: 'of 100',
    locked: 'Detailed security checks',
    photoChecks: 'Checked in the photo',
    passedCount: '{{passed}} of {{total}} passed',
    outcomes: {
      passed: 'Passed',
      failed: 'Failed',
      not_checked: 'Not checked',
    },
    nextSteps:
      'Don’t spend or sell this note for now. Compare it with one you trust, then ask a bank or a banknote dealer to examine it.',
    verdicts: {
      replica: {
        title: 'Replica or novelty',
        message: 'The photo shows that this was not made as real money.',
      },
      suspicious: {
        title: 'Warning signs',
        message: 'Something important doesn’t fit this design.',
      },
      discrepancy: {
        title: 'Needs a closer look',
        message:
          'Not everything fits this design. Wear or the light can cause that too.',
      },
      inconclusive: {
        title: 'Too little to go on',
        message:
          'Few checks could be made, so the score stays near the middle. That says nothing either way.',
      },
      consistent: {
        title: 'Looks consistent',
        message:
          'A photo can’t prove a note is real, so it scores 70 at most. Checks by hand can raise that.',
      },
      partly_checked: {
        title: 'Good so far',
        message:
          'What you found fits this design. Finish the checks for a surer result.',
      },
      checked_by_hand: {
        title: 'Passes your checks',
        message:
          'The features you found fit this design. Only an expert can guarantee a note.',
      },
      unscored: {
        title: 'Not scored',
        message:
          'Rosette needs to know the exact design to have something to compare with.',
      },
    },
  },
  checklist: {
    title: 'Check by hand',
    progress: '{{answered}} of {{total}}',
    introduction: 'Pick up the note. Each answer moves the score.',
    scoreNow: 'Score now {{score}}: {{verdict}}',
    keyFeature: 'Key feature',
    onSide: { front: 'On the front', back: 'On the back' },
    seen: 'I see it',
    felt: 'I feel it',
    missing: 'Not there',
    missingAdvice: 'Wear can hide this one. Try the other checks.',
    keyMissingAdvice:
      'This design always has it. Check once more, and if it’s still missing, have the note examined.',
    answerLabel: '{{answer}}: {{name}}',
    methods: {
      look: 'Look',
      feel: 'Feel',
      tilt: 'Tilt',
      light: 'Hold to the light',
      uv: 'Under a UV lamp',
    },
  },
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

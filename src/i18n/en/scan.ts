export const scan = {
  scansLeft_zero: 'No scans left today',
  scansLeft_one: '{{count}} scan left today',
  scansLeft_other: '{{count}} scans left today',
  addingBackIsFree: 'Uses no scan',
  uprightTip: 'Turn your phone sideways for a larger note',
  sidewaysTip: 'Lay it flat and avoid glare',
  library: 'Library',
  rotate: 'Rotate',
  rotateFrame: 'Rotate frame',
  torchOn: 'Turn the light on',
  torchOff: 'Turn the light off',
  zoom: 'Zoom, {{zoom}}',
  zoomFactor: '{{factor}}×',
  retake: 'Retake',
  removeBack: 'Remove back',
  openSettings: 'Open Settings',
  sides: {
    front: {
      name: 'Front',
      instruction: 'Fit the front in the frame',
      capture: 'Capture front',
      retake: 'Retake front',
      add: 'Photograph the front',
      show: 'Enlarge the front',
    },
    back: {
      name: 'Back',
      instruction: 'Fit the back in the frame',
      capture: 'Capture back',
      retake: 'Retake back',
      add: 'Photograph the back',
      show: 'Enlarge the back',
    },
  },
  review: {
    backHelps: 'The back helps tell similar notes apart.',
    checkPhotos: 'Check that both sides are sharp.',
    addBack: 'Add back (optional)',
    skip: 'Skip',
    identify: 'Identify note',
    swap: 'Swap sides',
    addToReportTitle: 'Add this side?',
    addToReportMessage:
      'Rosette will read both sides again. Your edits stay as they are.',
    addToReport: 'Add to report',
  },
  discardDraft: {
    title: 'Discard this scan?',
    message: 'The photos you just added haven’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep scanning',
  },
  camera: {
    undetermined: {
      title: 'Scan with your camera',
      message:
        'Rosette needs the camera to photograph your note. Your photos never include your location.',
      action: 'Continue',
    },
    denied: {
      title: 'Camera access is off',
      message:
        'Allow the camera in Settings to photograph a note, or choose a photo you already have.',
      action: 'Open Settings',
    },
    unavailable: {
      title: 'No camera found',
      message:
        'You can still identify a note. Choose a photo of its front and, if you have one, its back.',
    },
    failed: {
      title: 'The camera stopped',
      message:
        'Another app may be using it. Try again, or choose a photo you already have.',
      action: 'Try again',
    },
  },
  errors: {
    captureFailed: {
      title: 'That photo didn’t work',
      message: 'The camera couldn’t take the picture. Please try again.',
    },
    unreadableImage: {
      title: 'Can’t open that photo',
      message:
        'It may be damaged or still downloading from the cloud. Choose another, or use the camera.',
    },
    saveFailed: {
      title: 'Couldn’t save the scan',
      message: 'Your photos are still here. Please try again.',
    },
    storageFull: {
      title: 'Your phone is full',
      message:
        'There isn’t room to save this scan. Free up some space, then try again.',
    },
    libraryDenied: {
      title: 'Photo access is off',
      message:
        'Allow photo access in Settings to choose from your library. You can still use the camera.',
    },
  },
  limit: {
    title: 'Daily limit reached',
    message:
      'You’ve used all {{limit}} of today’s scans. They reset at {{time}}.',
  },
  pending: {
    identifying: 'Identifying your note',
    addingBack: 'Adding a photo',
    sending: 'Sending your photos',
    saved: 'Saved on this phone',
    analyzing: 'Analyzing',
    uploading: 'Uploading {{percent}}%',
    queued: 'Queued',
    retrying: 'Trying again soon',
    offline: 'Waiting for connection',
    awaitingQuota: 'Uploads at {{time}}',
    scanAnother: 'Scan another',
    seeAll: 'See all {{count}}',
    failed: 'Failed',
    notCounted: 'This didn’t use one of today’s scans.',
    retry: 'Retry',
    retake: 'Retake photo',
    findInCatalog: 'Find it in the catalog',
    enterManually: 'Enter it myself',
    discard: 'Discard',
    discardScan: 'Discard scan',
    discardConfirm: 'Discard photos',
    discardTitle: 'Discard this scan?',
    discardMessage: 'Its photos will be deleted. This can’t be undone.',
    ready_one: 'Your report is ready',
    ready_other: '{{count}} new reports are ready',
    view: 'View',
    viewReport: 'View report',
    backQueued: 'Adding the photo to your report',
  },
  failures: {
    not_banknote: {
      title: 'No banknote found',
      advice:
        'Retake the photo with one note lying flat and filling the frame.',
    },
    unreadable_photo: {
      title: 'Photo too hard to read',
      advice:
        'It’s blurry, dark or too far away. Add light, tap the note to focus and hold still.',
    },
    unidentified: {
      title: 'Couldn’t identify this note',
      advice:
        'Too little of its text was readable. A photo of both sides often helps.',
    },
    analysis_error: {
      title: 'Analysis didn’t finish',
      advice:
        'Something went wrong on our side. Your photos are fine, so just try again.',
    },
    upload_failed: {
      title: 'Upload failed',
      advice:
        'Rosette couldn’t be reached. Your photos are safe on this phone.',
    },
    photo_rejected: {
      title: 'Photo couldn’t be used',
      advice:
        'The file seems to be damaged. Take a new photo or choose another.',
    },
  },
  uploads: {
    title: 'Pending uploads',
    emptyTitle: 'Everything is uploaded',
    emptyMessage:
      'Scans you take offline wait here and upload when you’re back online.',
    explanation:
      'Photos stay on this phone until their report is ready. Uploads continue while Rosette is open.',
    retryAll: 'Retry {{count}} uploads',
    takenAt: 'Scanned {{date}}, {{time}}',
  },
  notifications: {
    channelName: 'Finished scans',
    readyTitle: 'Your report is ready',
    readyBody: 'Tap to see what your note is and what it may be worth.',
    settingLabel: 'Notifications',
    settingDescription: 'When a report is ready',
    deniedTitle: 'Notifications are off',
    deniedMessage:
      'Allow notifications in Settings to hear when a report is ready. Reports always appear in your album.',
  },
} as const;

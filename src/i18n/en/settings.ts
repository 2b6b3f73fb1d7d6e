export const settings = {
  title: 'Settings',
  sections: { preferences: 'Preferences', album: 'Your album', about: 'About' },
  version: 'Rosette {{version}}',
  notSet: 'Not set',
  pendingUploads: 'Pending uploads',
  noPendingUploads: 'None',
  plan: {
    title: 'Your plan',
    names: {
      free: 'Free plan',
      monthly: 'Premium Monthly',
      annual: 'Premium Annual',
    },
    upgrade: 'Upgrade',
    manage: 'Manage plan',
    usage_one: '{{count}} scan used · {{left}} left today',
    usage_other: '{{count}} scans used · {{left}} left today',
    resetTime: 'Resets at {{time}}',
    status: {
      trial: 'Free trial until {{date}}',
      renewing: 'Renews on {{date}}',
      ending: 'Ends on {{date}}',
      expired: 'Premium ended on {{date}}',
    },
    dailyLimit: 'Scans a day',
    scansLeft: 'Left today',
    reset: 'Resets at',
    afterEnd:
      'Nothing is charged when it ends. You return to the free plan and keep every note.',
    change: 'See plans',
    manageBilling: 'Change or cancel subscription',
    browserFailed: 'The page couldn’t be opened.',
  },
  currency: {
    title: 'Display currency',
    search: 'Search currencies',
    noMatchTitle: 'No such currency',
    noMatchMessage: 'Try a name like “euro” or a code like “EUR”.',
  },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  export: {
    title: 'Export collection',
    csv: {
      title: 'Spreadsheet',
      message:
        'A CSV file with one row for each note. Opens in Excel, Numbers and Google Sheets.',
      action: 'Export spreadsheet',
    },
    zip: {
      title: 'Full archive',
      message:
        'A ZIP file with the spreadsheet and all your photos. It can be large, so Wi-Fi is best.',
      action: 'Export archive',
    },
    privacy: 'Exports include full serial numbers and your private notes.',
    emptyTitle: 'Nothing to export yet',
    emptyMessage: 'Scan a note and it will be ready to export here.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your album stays in your account and returns when you sign in again on this phone.',
    unsentMessage_one:
      '{{count}} scan hasn’t been uploaded yet and will be lost. The rest of your album stays in your account.',
    unsentMessage_other:
      '{{count}} scans haven’t been uploaded yet and will be lost. The rest of your album stays in your account.',
  },
  deleteAccount: {
    label: 'Delete account and all data',
    title: 'Delete your account?',
    message:
      'Every note, photo and report is erased for good. Export your collection first if you want a copy.',
    subscriptionWarning:
      'Deleting your account doesn’t cancel your subscription. Cancel it under Manage plan first.',
    confirm: 'Delete everything',
    done: 'Your account has been deleted',
  },
  storedData: {
    title: 'What Rosette stores',
    photos: {
      title: 'Your photos and reports',
      message:
        'Photos are sent to Rosette’s server to be analyzed and kept with your album. Location data is removed first. Only you can open them.',
    },
    account: {
      title: 'Your account',
      message:
        'There is no name or password. Your account is a random key on this phone, your plan, your daily scan count, and a recovery email if you add one.',
    },
    phone: {
      title: 'On this phone',
      message:
        'A copy of the notes you have viewed, so they open offline, and photos waiting to upload. Signing out removes them.',
    },
    crashes: {
      title: 'Crash reports',
      message:
        'If the app crashes, technical details and your random account number go to Bugsnag. Your photos and email are never included.',
    },
    deletion: {
      title: 'Deleting',
      message:
        'Deleting a note erases its photos. Deleting your account erases everything within 30 days.',
    },
  },
  licenses: {
    title: 'Licenses',
    introduction:
      'Rosette is made with these open fonts, pictures and libraries.',
  },
} as const;

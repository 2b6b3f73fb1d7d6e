export const account = {
  addEmail: 'Add recovery email',
  afterPurchase: {
    title: 'Keep your plan safe',
    message:
      'With a recovery email, your plan and album come with you if you lose or change your phone.',
  },
  prompt: {
    title: 'Don’t lose your album',
    message: 'Add a recovery email to get it back on a new phone.',
    action: 'Add email',
  },
  link: {
    title: 'Recovery email',
    heading: 'Protect your album',
    message:
      'If you lose or change your phone, this address brings back your notes and your plan. We only use it to send you codes.',
  },
  restore: {
    title: 'Restore my album',
    heading: 'Welcome back',
    message:
      'Enter the recovery email you added on your other phone. Any notes on this phone are kept too.',
  },
  emailLabel: 'Email address',
  emailInvalid: 'Enter an address like name@example.com.',
  sendCode: 'Send code',
  codeHeading: 'Check your email',
  codeMessage: 'We sent a 6-digit code to {{email}}.',
  codeLabel: 'Code',
  codeInvalid: 'Enter the 6 digits from the email.',
  verify: 'Confirm',
  resendCode: 'Send a new code',
  codeResent: 'New code sent',
  changeAddress: 'Use another address',
  outcomes: { linked: 'Recovery email saved', restored: 'Your album is back' },
  nothingToRestore: {
    title: 'No album at this address',
    message:
      '{{email}} now protects the album on this phone. If you had another album, try the address you used for it.',
  },
  protected: {
    heading: 'Your album is protected',
    message: 'On a new phone, choose “Restore my album” and enter {{email}}.',
    change: 'Change address',
  },
  remove: {
    label: 'Remove recovery email',
    title: 'Remove recovery email?',
    message: 'Without it, your album can’t be restored if you lose this phone.',
    confirm: 'Remove',
    done: 'Recovery email removed',
  },
  otherDevices: {
    label: 'Sign out other phones',
    title: 'Sign out other phones?',
    message:
      'Do this if a phone was lost or sold. It will need a new email code to open your album again.',
    confirm: 'Sign them out',
    done: 'Other phones signed out',
  },
} as const;

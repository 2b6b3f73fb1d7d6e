export const share = {
  title: 'Share card',
  share: 'Share',
  showSerial: 'Show serial',
  serialHidden: 'Hidden in the text and in the photo',
  photoBlurred:
    'Rosette can’t be sure where the serial is on this side, so the whole photo is blurred',
  serialShown: 'Anyone who gets the card can read it',
  serial: 'Serial',
  basis: {
    face: 'Face value',
    estimate: 'Estimated value',
    sales: 'Value from sales',
    owner: 'Owner’s value',
  },
  photoFailedTitle: 'The photo didn’t load',
  photoFailedMessage: 'The card needs it. Check your connection and try again.',
  failed: 'The card couldn’t be shared. Please try again.',
} as const;

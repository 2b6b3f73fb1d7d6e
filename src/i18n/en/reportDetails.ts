export const reportDetails = {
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
} as const;

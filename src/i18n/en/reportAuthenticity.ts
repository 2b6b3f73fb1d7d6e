export const reportAuthenticity = {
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
} as const;

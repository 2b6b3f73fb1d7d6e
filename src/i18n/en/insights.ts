export const insights = {
  title: 'Insights',
  emptyTitle: 'Your collection at a glance',
  emptyMessage:
    'Scan a few notes to see where they come from, how old they are and which are worth the most.',
  valueByCategory: 'Value by category',
  percent: '{{percent}}%',
  belowOnePercent: '<1%',
  notesByDecade: 'Notes by decade',
  earlierDecades: 'Swipe the chart for earlier decades.',
  notesByCountry: 'Notes by country',
  showAllCountries: 'Show all',
  showFewerCountries: 'Show fewer',
  mostValuable: 'Most valuable',
  purchases: {
    title: 'Paid and estimated',
    paid: 'You paid',
    estimated: 'Estimated value',
    basis_one: 'Based on {{count}} note with a price paid.',
    basis_other: 'Based on {{count, number}} notes with a price paid.',
    empty:
      'Add the price you paid to a note, under Edit notes, to compare it with the estimate here.',
  },
} as const;

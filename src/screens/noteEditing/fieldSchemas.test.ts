import {
  allowBlank,
  amountSchema,
  formatDateInput,
  getToday,
  pastDateSchema,
  webUrlSchema,
  yearSchema,
} from './fieldSchemas';

test.each([
  ['12.50', 12.5],
  ['12,5', 12.5],
  ['.5', 0.5],
  [' 1 250 ', 1250],
])('reads the amount "%s" as %d', (text, expectedAmount) => {
  expect(amountSchema.parse(text)).toBe(expectedAmount);
});

test.each(['1,250', '1.250', '-5', '1e3', '$5', '', '1234567890123'])(
  'rejects the amount "%s"',
  text => {
    expect(amountSchema.safeParse(text).success).toBe(false);
  },
);

test('reads blank text as null', () => {
  expect(allowBlank(amountSchema).parse('  ')).toBeNull();
});

test('accepts today’s date', () => {
  expect(pastDateSchema.parse(getToday())).toBe(getToday());
});

test.each(['2023-02-30', '03/09/2024', '1899-12-31', '2999-01-01'])(
  'rejects the date "%s"',
  text => {
    expect(pastDateSchema.safeParse(text).success).toBe(false);
  },
);

test.each([
  ['2024', '2024'],
  ['20240', '2024-0'],
  ['20240309', '2024-03-09'],
  ['2024-', '2024-'],
])('formats the typed date "%s" as "%s"', (text, expectedText) => {
  expect(formatDateInput(text)).toBe(expectedText);
});

test.each(['63', '1599', '2101', '19x3'])('rejects the year "%s"', text => {
  expect(yearSchema.safeParse(text).success).toBe(false);
});

test.each(['example.com/lot', 'ftp://example.com', 'https://'])(
  'rejects the link "%s"',
  text => {
    expect(webUrlSchema.safeParse(text).success).toBe(false);
  },
);

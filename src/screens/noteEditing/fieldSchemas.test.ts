import {
  allowBlank,
  amountSchema,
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

test.each(['63', '1599', '2101', '19x3'])('rejects the year "%s"', text => {
  expect(yearSchema.safeParse(text).success).toBe(false);
});

test.each(['example.com/lot', 'ftp://example.com', 'https://'])(
  'rejects the link "%s"',
  text => {
    expect(webUrlSchema.safeParse(text).success).toBe(false);
  },
);

import { preventLineBreaks } from './lineBreaks';

test.each([
  ['Since 2013', 'Since\u00a02013'],
  ['1996–2003', '1996–\u20602003'],
])('removes the break opportunities of "%s"', (text, expected) => {
  expect(preventLineBreaks(text)).toBe(expected);
});

import { createNote } from '../../dev/fixtures/notes';
import { formatNoteOrigin } from './noteText';

test.each([
  [{ year: 2017 }, 'United States · 2017'],
  [
    { year: null, typeYears: { first: 1996, last: 2003 } },
    'United States · 1996–\u20602003',
  ],
  [
    { year: null, typeYears: { first: 1976, last: 1976 } },
    'United States · 1976',
  ],
  [
    { year: null, typeYears: { first: 2013, last: null } },
    'United States · Since\u00a02013',
  ],
  [{ year: null, typeYears: null }, 'United States'],
])('formats %j as "%s"', (fields, expected) => {
  expect(formatNoteOrigin(createNote(fields))).toBe(expected);
});

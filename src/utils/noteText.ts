import { i18n } from '../i18n';
import type { NoteSummary } from '../types';
import { preventLineBreaks } from './lineBreaks';

export type NoteOriginFields = Pick<
  NoteSummary,
  'country' | 'countryCode' | 'year' | 'typeYears'
>;

/** The note's year, or else the years of its type: "2017", "1996–2003", "Since 2013". */
export function formatNoteYear({
  year,
  typeYears,
}: Pick<NoteSummary, 'year' | 'typeYears'>): string | null {
  if (year !== null) {
    return String(year);
  }
  if (typeYears === null) {
    return null;
  }
  const { first, last } = typeYears;
  if (last === null) {
    return i18n.t('common.openYearRange', { first });
  }
  return first === last
    ? String(first)
    : i18n.t('common.yearRange', { first, last });
}

/** "United States · 2017" */
export function formatNoteOrigin(note: NoteOriginFields): string {
  const year = formatNoteYear(note);
  return year === null
    ? note.country
    : `${note.country} · ${preventLineBreaks(year)}`;
}

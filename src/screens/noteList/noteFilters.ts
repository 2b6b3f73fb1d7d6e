import type { Category, NoteQuery, NoteSort } from '../../types';

const YEARS_PER_DECADE = 10;

export interface NoteFilters {
  category?: Category;
  country?: string;
  /** The decade's first year. */
  decade?: number;
}

export function createNoteQuery(
  { decade, ...filters }: NoteFilters,
  search: string,
  sort: NoteSort,
): NoteQuery {
  return {
    ...filters,
    ...(decade !== undefined && {
      yearFrom: decade,
      yearTo: decade + YEARS_PER_DECADE - 1,
    }),
    search: search.trim() || undefined,
    sort,
  };
}

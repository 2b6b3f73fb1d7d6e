import { i18n } from '../../i18n';
import type { Schemas } from '../../types';
import type { NoteOriginFields } from '../../utils/noteText';

type CatalogType = Schemas['CatalogType'];

export function getTypeOrigin(type: CatalogType): NoteOriginFields {
  const { country, countryCode, years } = type;
  return { country, countryCode, year: null, typeYears: years };
}

/** "Benito Juárez · blue, pink" */
export function formatTypeAppearance(type: CatalogType): string {
  const colors = type.colors.map(color =>
    i18n.t(`editing.catalog.colors.${color}`),
  );
  return [type.frontSubject, colors.join(', ')].filter(Boolean).join(' · ');
}

import { z } from 'zod';

import type { Note, Schemas } from '../../types';
import { GRADES } from '../report/value/grades';
import { allowBlank, yearSchema } from './fieldSchemas';

export const PRINTING_ERRORS: Schemas['PrintingError'][] = [
  'mismatched_serials',
  'miscut',
  'inverted_overprint',
  'other',
];

export const correctionsSchema = z.object({
  year: allowBlank(yearSchema),
  serial: z
    .string()
    .overwrite(text => text.replace(/\s/g, '').replace(/★/g, '*')),
  grade: z.enum(GRADES).nullable(),
  star: z.boolean(),
  replacement: z.boolean(),
  error: z.enum(PRINTING_ERRORS).nullable(),
});

export const NO_CORRECTIONS = {
  year: null,
  serial: null,
  grade: null,
  traits: null,
};

export function hasCorrections({ corrections }: Note): boolean {
  const { year, serial, grade, traits } = corrections;
  return [year, serial, grade, traits].some(value => (value ?? null) !== null);
}

export function getCorrectionDefaults(
  note: Note,
): z.input<typeof correctionsSchema> {
  return {
    year: note.year?.toString() ?? '',
    serial: note.serial ?? '',
    grade: note.corrections.grade ?? null,
    ...note.traits,
  };
}

/** Returns only what differs from `note`, so that everything else still follows the analysis. */
export function listChangedCorrections(
  note: Note,
  { year, serial, grade, ...traits }: z.output<typeof correctionsSchema>,
): Schemas['Corrections'] {
  const haveTraitsChanged =
    traits.star !== note.traits.star ||
    traits.replacement !== note.traits.replacement ||
    traits.error !== note.traits.error;
  return {
    ...(year !== note.year && { year }),
    ...(serial !== (note.serial ?? '') && { serial }),
    ...(grade !== (note.corrections.grade ?? null) && { grade }),
    ...(haveTraitsChanged && { traits }),
  };
}

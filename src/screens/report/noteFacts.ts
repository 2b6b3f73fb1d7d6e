import type { Note, Schemas } from '../../types';
import { SIDES, type Side } from '../../utils/sides';

export type NoteSide = Schemas['NoteSide'];

export function getMissingSide({ sides }: Note): Side | undefined {
  return SIDES.find(name => !sides.some(({ side }) => side === name));
}

/** Whether the side's image is cropped to the note, so that catalog positions apply to it. */
export function isRectified({ image, original }: NoteSide): boolean {
  return image.key !== original.key;
}

export function getAspectRatio({ width, height }: Schemas['Image']): number {
  return width / height;
}

export function isLocked(
  note: Note,
  section: Schemas['LockedSection'],
): boolean {
  return note.lockedSections.includes(section);
}

export function isReplica(note: Note): boolean {
  return note.authenticity.verdict === 'replica';
}

/** The API writes a star as `*`. */
export function formatStars(serial: string): string {
  return serial.replace(/\*/g, '★');
}

/** Lists the note's traits as keys of `report.traits`, the most notable first. */
export function listTraits({ traits, isSpecimen, fancySerials }: Note) {
  return [
    traits.error,
    traits.star && ('star' as const),
    traits.replacement && ('replacement' as const),
    isSpecimen && ('specimen' as const),
    ...fancySerials,
  ].filter(trait => trait !== null && trait !== false);
}

/** The design's tender status applies only to a note that seems to be an issued one. */
export function getTenderStatus(note: Note) {
  if (isReplica(note)) {
    return 'replica';
  }
  if (note.isSpecimen) {
    return 'specimen';
  }
  return note.tender === 'current' && note.authenticity.verdict === 'suspicious'
    ? 'suspicious'
    : note.tender;
}

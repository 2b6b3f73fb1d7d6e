import { i18n } from '../../i18n';
import type { Note } from '../../types';
import type { DisplayCurrency } from '../../utils/displayCurrency';
import type { Region } from '../../utils/geometry';
import { formatNoteYear } from '../../utils/noteText';
import { formatStars, listTraits, type NoteSide } from '../report/noteFacts';
import { formatGradeRange } from '../report/value/grades';

const VISIBLE_CHARACTER_COUNT = 2;
const MASK_CHARACTER = '•';

export interface CardFact {
  label: string;
  text: string;
  isSerial: boolean;
}

/** Everything that the card shows. While the serial is hidden, no field holds it. */
export interface CardContent {
  title: string;
  /** The country, then the year if it is known. */
  origin: string[];
  details: string;
  badge: string | null;
  facts: CardFact[];
  /** Regions of the photo to cover, or 'all' to blur the whole photo. */
  cover: Region[] | 'all';
}

export function maskSerial(serial: string): string {
  const hiddenLength = Math.max(serial.length - VISIBLE_CHARACTER_COUNT, 0);
  return MASK_CHARACTER.repeat(hiddenLength) + serial.slice(hiddenLength);
}

function getCover(side: NoteSide): CardContent['cover'] {
  return side.isSerialLocated
    ? [...side.coverBoxes, ...side.serialBoxes]
    : 'all';
}

/** A warning takes precedence over a trait, so that the card never overstates the note. */
function getBadge(note: Note): string | null {
  const { verdict } = note.authenticity;
  if (verdict === 'replica' || verdict === 'suspicious') {
    return i18n.t(`report.authenticity.verdicts.${verdict}.title`);
  }
  if (note.matchLevel === 'likely' || note.matchLevel === 'partial') {
    return i18n.t(`report.match.${note.matchLevel}`);
  }
  // The name of a pattern, with the last two characters, can give away the serial.
  const trait = listTraits({ ...note, fancySerials: [] }).at(0);
  return trait ? i18n.t(`report.traits.${trait}.name`) : null;
}

interface Options {
  side: NoteSide;
  isSerialShown: boolean;
  formatValue: DisplayCurrency['formatValue'];
}

export function createCardContent(
  note: Note,
  { side, isSerialShown, formatValue }: Options,
): CardContent {
  const { value, serial, pickNumber, grade } = note;
  const facts: CardFact[] = [];
  if (value) {
    facts.push({
      label: i18n.t(`share.basis.${value.basis}`),
      text: formatValue(value),
      isSerial: false,
    });
  }
  if (serial) {
    facts.push({
      label: i18n.t('share.serial'),
      text: formatStars(isSerialShown ? serial : maskSerial(serial)),
      isSerial: true,
    });
  }
  return {
    title: note.denomination,
    origin: [note.country, formatNoteYear(note)].filter(part => part !== null),
    details: [
      note.issuer,
      pickNumber && i18n.t('report.identity.pickValue', { number: pickNumber }),
      grade && formatGradeRange(grade),
    ]
      .filter(Boolean)
      .join(' · '),
    badge: getBadge(note),
    facts,
    cover: isSerialShown ? [] : getCover(side),
  };
}

/** The card's text, for screen readers. */
export function describeCard(content: CardContent): string {
  const { title, origin, details, badge, facts } = content;
  return [
    title,
    ...origin,
    details,
    badge,
    ...facts.map(({ label, text }) => `${label} ${text}`),
    i18n.t('common.disclaimer'),
  ]
    .filter(Boolean)
    .join('. ');
}

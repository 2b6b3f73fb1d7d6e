import fc from 'fast-check';

import { createNote, createNoteSide } from '../../../dev/fixtures/notes';
import { createAuthenticity } from '../../../jest/reports';
import type { Note } from '../../types';
import { createCardContent, maskSerial } from './cardContent';

const BOX = { x: 0.1, y: 0.2, w: 0.3, h: 0.1 };
const LOCATED_SIDE = {
  ...createNoteSide('front'),
  coverBoxes: [BOX],
  isSerialLocated: true,
};

function createContent(
  overrides: Partial<Note>,
  { side = LOCATED_SIDE, isSerialShown = false } = {},
) {
  return createCardContent(createNote(overrides), {
    side,
    isSerialShown,
    formatValue: () => '$20',
  });
}

test('masks all but the last two characters of any serial', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-ZА-Я0-9*]{2,30}$/), serial => {
      expect(maskSerial(serial)).toBe(
        serial.slice(-2).padStart(serial.length, '•'),
      );
    }),
    { seed: 1 },
  );
});

test('holds the hidden serial in no field', () => {
  expect(JSON.stringify(createContent({ serial: 'NB12345678A' }))).not.toMatch(
    /1234|5678/,
  );
});

test('covers the photo even when no serial was read', () => {
  expect(createContent({ serial: null }).cover).toEqual([BOX]);
});

test('blurs the whole photo when the serial’s position is unknown', () => {
  const side = { ...LOCATED_SIDE, isSerialLocated: false };

  expect(createContent({}, { side }).cover).toBe('all');
});

test('covers nothing while the serial is shown', () => {
  expect(createContent({}, { isSerialShown: true }).cover).toEqual([]);
});

test('does not name a fancy pattern, which would give away the serial', () => {
  expect(createContent({ fancySerials: ['solid'] }).badge).toBeNull();
});

test('labels a replica as such, even with a star', () => {
  const content = createContent({
    traits: { star: true, replacement: true, error: null },
    authenticity: createAuthenticity({ verdict: 'replica' }),
  });

  expect(content.badge).toBe('Replica or novelty');
});

test('labels a partial match as such', () => {
  expect(createContent({ matchLevel: 'partial' }).badge).toBe('Partial match');
});

import { createChecklistItem } from '../../../../jest/reports';
import { groupChecklist, PIN_SIZE, placePins } from './checklistItems';

const PHOTO = { width: 300, height: 130 };

test('numbers the items in the order of their groups', () => {
  const checklist = [
    createChecklistItem({ id: 'thread', method: 'uv' }),
    createChecklistItem({ id: 'print', method: 'feel' }),
  ];

  expect(groupChecklist(checklist)).toMatchObject([
    { method: 'feel', items: [{ id: 'print', number: 1 }] },
    { method: 'uv', items: [{ id: 'thread', number: 2 }] },
  ]);
});

test('centers a pin on its position', () => {
  expect(placePins([{ x: 0.5, y: 0.5 }], PHOTO)).toEqual([{ x: 150, y: 65 }]);
});

test('keeps a pin at the edge inside the photo', () => {
  expect(placePins([{ x: 0, y: 1 }], PHOTO)).toEqual([
    { x: PIN_SIZE / 2, y: PHOTO.height - PIN_SIZE / 2 },
  ]);
});

test('moves a pin off another one at the same position', () => {
  const position = { x: 0.5, y: 0.5 };

  const [first, second] = placePins([position, position], PHOTO);

  expect(Math.hypot(first.x - second.x, first.y - second.y)).toBe(PIN_SIZE);
});

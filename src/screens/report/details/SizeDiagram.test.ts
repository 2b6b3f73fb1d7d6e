import { scaleToBankCard } from './SizeDiagram';

test('draws the note and the card at one scale', () => {
  const { noteSize, cardSize } = scaleToBankCard(
    { width: 156, height: 66 },
    300,
  );

  expect(noteSize.width / cardSize.width).toBeCloseTo(156 / 85.6);
  expect(noteSize.height / cardSize.height).toBeCloseTo(66 / 53.98);
});

test('fits a very large note beside the card', () => {
  const { noteSize, cardSize } = scaleToBankCard(
    { width: 275, height: 127 },
    240,
  );

  expect(noteSize.width + cardSize.width).toBeLessThan(240);
});

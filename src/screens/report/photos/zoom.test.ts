import { constrainZoom, MAX_SCALE, NO_ZOOM, zoomAt } from './zoom';

const CENTER = { x: 0, y: 0 };

test('keeps the focused point in place', () => {
  expect(zoomAt(NO_ZOOM, 2, { x: 100, y: -20 })).toEqual({
    x: -100,
    y: 20,
    scale: 2,
  });
});

test.each([
  [0.2, 1],
  [100, MAX_SCALE],
])('limits a scale of %d to %d', (scale, expectedScale) => {
  expect(zoomAt(NO_ZOOM, scale, CENTER).scale).toBe(expectedScale);
});

test('allows a drag only as far as the content overflows the viewport', () => {
  const zoom = constrainZoom(
    { x: 999, y: 999, scale: 2 },
    { width: 400, height: 170 },
    { width: 400, height: 700 },
  );

  expect(zoom).toEqual({ x: 200, y: 0, scale: 2 });
});

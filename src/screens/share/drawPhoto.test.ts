import { Skia } from '@shopify/react-native-skia';

import { loadCardAssets } from '../../../jest/cardAssets';
import type { Region } from '../../utils/geometry';
import type { CardContent } from './cardContent';
import { drawPhoto } from './drawPhoto';

const BOUNDS = { x: 0, y: 0, width: 606, height: 260 };
const LEFT_SERIAL = { x: 0.11, y: 0.64, w: 0.26, h: 0.11 };
const RIGHT_SERIAL = { x: 0.6, y: 0.26, w: 0.26, h: 0.11 };
/** Print has steps of more than 100 between neighboring pixels. */
const MAX_BLURRED_STEP = 8;

/** Draws the sample note, and returns the largest step in green along the middle row of `region`. */
function measureSharpness(cover: CardContent['cover'], { x, y, w, h }: Region) {
  const surface = Skia.Surface.Make(BOUNDS.width, BOUNDS.height)!;
  drawPhoto(surface.getCanvas(), loadCardAssets().photo, BOUNDS, cover);
  const pixels = surface.makeImageSnapshot().readPixels()!;
  const rowStart = Math.round((y + h / 2) * BOUNDS.height) * BOUNDS.width;
  const getGreen = (column: number) => pixels[4 * (rowStart + column) + 1];
  const firstColumn = Math.round(x * BOUNDS.width) + 5;
  const steps = Array.from({ length: w * BOUNDS.width - 10 }, (_, index) =>
    Math.abs(getGreen(firstColumn + index + 1) - getGreen(firstColumn + index)),
  );
  return Math.max(...steps);
}

test.each([LEFT_SERIAL, RIGHT_SERIAL])(
  'leaves no print inside the cover box %j',
  region => {
    expect(measureSharpness([LEFT_SERIAL, RIGHT_SERIAL], region)).toBeLessThan(
      MAX_BLURRED_STEP,
    );
  },
);

test('leaves the print outside a cover box sharp', () => {
  expect(measureSharpness([LEFT_SERIAL], RIGHT_SERIAL)).toBeGreaterThan(50);
});

test('leaves no print in a wholly blurred photo', () => {
  expect(measureSharpness('all', LEFT_SERIAL)).toBeLessThan(MAX_BLURRED_STEP);
});

import { Skia, type SkPaint } from '@shopify/react-native-skia';

import { palettes, type ColorName } from '../../theme/tokens';

/** The card looks the same in both color schemes. */
export function getCardColor(name: ColorName) {
  return Skia.Color(palettes.light[name]);
}

export function createPaint(color: ColorName): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(getCardColor(color));
  return paint;
}

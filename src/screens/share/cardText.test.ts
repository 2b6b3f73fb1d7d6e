import { Skia } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';

import { loadCardAssets } from '../../../jest/cardAssets';
import { fonts } from '../../theme';
import { formatMoney } from '../../utils/money';
import { createTextLayout } from './cardText';

const { fontProvider } = loadCardAssets();
const layOutText = createTextLayout(fontProvider);

test.each(['100,000,000,000,000 Dollars', 'W'.repeat(80)])(
  'fits "%s" on one line',
  text => {
    const paragraph = layOutText(text, 316, { font: 'display', size: 30 });

    expect(paragraph.getLineMetrics()).toHaveLength(1);
    expect(paragraph.getLongestLine()).toBeLessThanOrEqual(316);
  },
);

test('the fallback font has every currency sign, the star and the bullet', () => {
  const data = Skia.Data.fromBytes(
    readFileSync(`src/assets/fonts/${fonts.semibold}.ttf`),
  );
  const font = Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(data)!);
  const amounts = Intl.supportedValuesOf('currency').map(currency =>
    formatMoney(1, currency),
  );
  const characters = [...new Set(`${amounts.join('')}★•–<`)];

  expect(
    characters.filter(character => font.getGlyphIDs(character)[0] === 0),
  ).toEqual([]);
});

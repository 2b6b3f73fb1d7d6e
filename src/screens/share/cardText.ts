import {
  Skia,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { fonts, type ColorName } from '../../theme/tokens';
import { getCardColor } from './paint';

const MIN_FONT_SCALE = 0.5;
const FONT_SCALE_STEP = 0.05;

export interface CardTextStyle {
  font: keyof typeof fonts;
  size: number;
  color?: ColorName;
  maxLines?: number;
}

export type LayOutText = (
  text: string,
  width: number,
  style: CardTextStyle,
) => SkParagraph;

/** Returns a function that lays out text in `width`, shrinking it to fit before truncating it. */
export function createTextLayout(provider: SkTypefaceFontProvider): LayOutText {
  return (text, width, { font, size, color = 'on-brand', maxLines = 1 }) => {
    function buildParagraph(fontSize: number, lineLimit: object = {}) {
      const paragraph = Skia.ParagraphBuilder.Make(lineLimit, provider)
        .pushStyle({
          // Inter supplies the currency signs and the star that the other fonts lack.
          fontFamilies: [fonts[font], fonts.semibold],
          fontSize,
          color: getCardColor(color),
        })
        .addText(text)
        .build();
      paragraph.layout(width);
      return paragraph;
    }

    for (let scale = 1; scale > MIN_FONT_SCALE; scale -= FONT_SCALE_STEP) {
      const paragraph = buildParagraph(size * scale);
      const isWordBroken = paragraph.getMinIntrinsicWidth() > width;
      if (paragraph.getLineMetrics().length <= maxLines && !isWordBroken) {
        return paragraph;
      }
      paragraph.dispose();
    }
    return buildParagraph(size * MIN_FONT_SCALE, { maxLines, ellipsis: '…' });
  };
}

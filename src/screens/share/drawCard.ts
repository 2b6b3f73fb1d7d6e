import {
  createPicture,
  PaintStyle,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkParagraph,
  type SkPicture,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { i18n } from '../../i18n';
import type { ColorName } from '../../theme/tokens';
import type { Point } from '../../utils/geometry';
import { createRosettePath } from '../../utils/rosettePath';
import type { CardContent } from './cardContent';
import {
  createTextLayout,
  type CardTextStyle,
  type LayOutText,
} from './cardText';
import { drawPhoto } from './drawPhoto';
import { createPaint, getCardColor } from './paint';

export const CARD_SIZE = { width: 360, height: 450 };
const EXPORT_SCALE = 3;
const MARGIN = 22;
const GAP = 16;
const LINE_GAP = 3;
const CONTENT_WIDTH = CARD_SIZE.width - 2 * MARGIN;
const LOGO_SIZE = 28;
const BODY_TOP = MARGIN + LOGO_SIZE + GAP;
/** The width of a vertical note's photo, which has the text beside it. */
const VERTICAL_PHOTO_WIDTH = 150;

const CAPTION_STYLE: CardTextStyle = {
  font: 'regular',
  size: 11,
  color: 'on-brand-muted',
};

interface PlacedText extends Point {
  paragraph: SkParagraph;
}

function drawRosette(
  canvas: SkCanvas,
  origin: Point,
  size: number,
  color: ColorName,
) {
  const paint = createPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(0.5);
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.drawPath(Skia.Path.MakeFromSVGString(createRosettePath(size))!, paint);
  canvas.restore();
}

function drawBackground(canvas: SkCanvas) {
  const paint = Skia.Paint();
  paint.setShader(
    Skia.Shader.MakeLinearGradient(
      Skia.Point(0, 0),
      Skia.Point(CARD_SIZE.width / 2, CARD_SIZE.height),
      (['accent', 'brand-deep', 'brand-night'] as const).map(getCardColor),
      [0, 0.55, 1],
      TileMode.Clamp,
    ),
  );
  canvas.drawRect(
    Skia.XYWHRect(0, 0, CARD_SIZE.width, CARD_SIZE.height),
    paint,
  );
  drawRosette(canvas, { x: 130, y: 190 }, 340, 'on-brand-faint');
}

function drawHeader(
  canvas: SkCanvas,
  layOutText: LayOutText,
  badge: string | null,
) {
  const centerY = MARGIN + LOGO_SIZE / 2;
  drawRosette(canvas, { x: MARGIN, y: MARGIN }, LOGO_SIZE, 'on-brand');
  const name = layOutText(i18n.t('common.appName'), 100, {
    font: 'display',
    size: 18,
  });
  name.paint(canvas, MARGIN + LOGO_SIZE + 8, centerY - name.getHeight() / 2);
  if (badge) {
    const label = layOutText(badge, 170, {
      font: 'semibold',
      size: 12,
      color: 'on-gold',
    });
    const [width, height] = [label.getLongestLine() + 22, 24];
    const x = CARD_SIZE.width - MARGIN - width;
    const rect = Skia.XYWHRect(x, centerY - height / 2, width, height);
    canvas.drawRRect(
      Skia.RRectXY(rect, height / 2, height / 2),
      createPaint('gold'),
    );
    label.paint(canvas, x + 11, centerY - label.getHeight() / 2);
  }
}

/** Lays out the name and facts in `width`, relative to the block's top left corner. */
function layOutSummary(
  layOutText: LayOutText,
  content: CardContent,
  width: number,
) {
  const isNarrow = width < CONTENT_WIDTH;
  const texts: PlacedText[] = [];
  function placeText(paragraph: SkParagraph, x: number, y: number): number {
    texts.push({ paragraph, x, y });
    return y + paragraph.getHeight();
  }

  const extraLineCount = isNarrow ? 2 : 0;
  const headings: [string, CardTextStyle][] = [
    [content.title, { font: 'display', size: 30, maxLines: isNarrow ? 2 : 1 }],
    [
      content.origin.join(isNarrow ? '\n' : ' · '),
      { font: 'medium', size: 15, maxLines: 1 + extraLineCount },
    ],
    [content.details, { ...CAPTION_STYLE, maxLines: 2 + extraLineCount }],
  ];
  let height = 0;
  for (const [text, style] of headings) {
    height = placeText(layOutText(text, width, style), 0, height) + LINE_GAP;
  }

  const factsTop = height;
  const factWidth = isNarrow ? width : (width - GAP) / 2;
  content.facts.forEach(({ label, text, isSerial }, index) => {
    const x = isNarrow ? 0 : index * (factWidth + GAP);
    const labelBottom = placeText(
      layOutText(label, factWidth, CAPTION_STYLE),
      x,
      (isNarrow ? height : factsTop) + GAP - LINE_GAP,
    );
    const figure = layOutText(text, factWidth, {
      font: isSerial ? 'mono' : 'display',
      size: isSerial ? 20 : 22,
    });
    height = Math.max(height, placeText(figure, x, labelBottom + 1));
  });
  return { texts, height };
}

export interface CardAssets {
  photo: SkImage;
  fontProvider: SkTypefaceFontProvider;
}

function drawCard(
  canvas: SkCanvas,
  content: CardContent,
  { photo, fontProvider }: CardAssets,
) {
  const layOutText = createTextLayout(fontProvider);
  drawBackground(canvas);
  drawHeader(canvas, layOutText, content.badge);

  const disclaimer = layOutText(i18n.t('common.disclaimer'), CONTENT_WIDTH, {
    ...CAPTION_STYLE,
    size: 9,
    maxLines: 2,
  });
  const disclaimerTop = CARD_SIZE.height - MARGIN - disclaimer.getHeight();
  disclaimer.paint(canvas, MARGIN, disclaimerTop);

  const bodyHeight = disclaimerTop - GAP - BODY_TOP;
  const isVertical = photo.height() > photo.width();
  const textInset = isVertical ? VERTICAL_PHOTO_WIDTH + GAP : 0;
  const summary = layOutSummary(layOutText, content, CONTENT_WIDTH - textInset);
  const freeHeight = bodyHeight - summary.height;
  const photoSize = isVertical
    ? { width: VERTICAL_PHOTO_WIDTH, height: bodyHeight }
    : { width: CONTENT_WIDTH, height: freeHeight - GAP };
  drawPhoto(
    canvas,
    photo,
    { x: MARGIN, y: BODY_TOP, ...photoSize },
    content.cover,
  );

  const summaryTop = BODY_TOP + (isVertical ? freeHeight / 2 : freeHeight);
  for (const { paragraph, x, y } of summary.texts) {
    paragraph.paint(canvas, MARGIN + textInset + x, summaryTop + y);
  }
}

/** Records the card once; the preview and the exported PNG both replay this picture. */
export function createCardPicture(
  content: CardContent,
  assets: CardAssets,
): SkPicture {
  return createPicture(canvas => drawCard(canvas, content, assets), CARD_SIZE);
}

/** Returns `picture` as a base64 PNG of 1080 × 1350 px. */
export function encodeCard(picture: SkPicture): string {
  const { width, height } = CARD_SIZE;
  const surface = Skia.Surface.Make(
    width * EXPORT_SCALE,
    height * EXPORT_SCALE,
  );
  if (!surface) {
    throw new Error('Skia could not allocate a surface for the share card.');
  }
  const canvas = surface.getCanvas();
  canvas.scale(EXPORT_SCALE, EXPORT_SCALE);
  canvas.drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return base64;
}

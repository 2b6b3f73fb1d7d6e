import {
  BlurStyle,
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import {
  centerInRect,
  fitSize,
  type Rect,
  type Region,
} from '../../utils/geometry';
import type { CardContent } from './cardContent';
import { createPaint } from './paint';

const BORDER_WIDTH = 3;
const CORNER_RADIUS = 3;
const COVER_MARGIN = 1.5;
/** Blur sigmas, as fractions of the photo's short edge. A serial is about 0.06 of it high. */
const WHOLE_PHOTO_BLUR = 0.045;
const COVER_BLUR = 0.09;

function createRoundedRect({ x, y, width, height }: Rect, margin: number) {
  const radius = CORNER_RADIUS + margin;
  return Skia.RRectXY(
    Skia.XYWHRect(
      x - margin,
      y - margin,
      width + 2 * margin,
      height + 2 * margin,
    ),
    radius,
    radius,
  );
}

function toRect({ x, y, w, h }: Region, photoRect: Rect): Rect {
  return {
    x: photoRect.x + x * photoRect.width,
    y: photoRect.y + y * photoRect.height,
    width: w * photoRect.width,
    height: h * photoRect.height,
  };
}

/** Fills the current clip with `photo`, whose edge pixels extend beyond `rect`. */
function fillWithPhoto(
  canvas: SkCanvas,
  photo: SkImage,
  rect: Rect,
  blur: number,
) {
  const matrix = Skia.Matrix()
    .translate(rect.x, rect.y)
    .scale(rect.width / photo.width(), rect.height / photo.height());
  const paint = Skia.Paint();
  paint.setShader(
    photo.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.Linear,
      matrix,
    ),
  );
  if (blur > 0) {
    const sigma = blur * Math.min(rect.width, rect.height);
    paint.setImageFilter(
      Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp),
    );
  }
  // An opaque base keeps the sharp photo from showing through a translucent blur.
  canvas.drawPaint(createPaint('outline'));
  canvas.drawPaint(paint);
}

function drawCover(
  canvas: SkCanvas,
  photo: SkImage,
  photoRect: Rect,
  region: Region,
) {
  canvas.save();
  canvas.clipRRect(
    createRoundedRect(toRect(region, photoRect), COVER_MARGIN),
    ClipOp.Intersect,
    true,
  );
  fillWithPhoto(canvas, photo, photoRect, COVER_BLUR);
  canvas.drawPaint(createPaint('on-brand-tint'));
  canvas.restore();
}

/** Draws `photo` whole in a white frame inside `bounds`, with `cover` made unreadable. */
export function drawPhoto(
  canvas: SkCanvas,
  photo: SkImage,
  bounds: Rect,
  cover: CardContent['cover'],
) {
  const size = fitSize(photo.width() / photo.height(), {
    width: bounds.width - 2 * BORDER_WIDTH,
    height: bounds.height - 2 * BORDER_WIDTH,
  });
  const rect = centerInRect(size, bounds);
  const shadowPaint = createPaint('scrim');
  shadowPaint.setMaskFilter(
    Skia.MaskFilter.MakeBlur(BlurStyle.Normal, 7, true),
  );
  canvas.drawRRect(
    createRoundedRect({ ...rect, y: rect.y + 6 }, 0),
    shadowPaint,
  );
  canvas.drawRRect(
    createRoundedRect(rect, BORDER_WIDTH),
    createPaint('on-brand'),
  );

  canvas.save();
  canvas.clipRRect(createRoundedRect(rect, 0), ClipOp.Intersect, true);
  if (cover === 'all') {
    fillWithPhoto(canvas, photo, rect, WHOLE_PHOTO_BLUR);
  } else {
    fillWithPhoto(canvas, photo, rect, 0);
    cover.forEach(region => drawCover(canvas, photo, rect, region));
  }
  canvas.restore();
}

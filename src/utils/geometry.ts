export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** A rectangle in an image, in fractions from 0 to 1 of the image's size. */
export interface Region {
  x: number;
  y: number;
  w: number;
  h: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function transposeSize({ width, height }: Size): Size {
  return { width: height, height: width };
}

/** Returns the largest size with `aspectRatio` (width / height) that fits in `bounds`. */
export function fitSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.max(
    0,
    Math.min(bounds.width, bounds.height * aspectRatio),
  );
  return { width, height: width / aspectRatio };
}

export function centerInRect(size: Size, rect: Rect): Rect {
  return {
    x: rect.x + (rect.width - size.width) / 2,
    y: rect.y + (rect.height - size.height) / 2,
    width: size.width,
    height: size.height,
  };
}

/** Returns the bounds of `content` when scaled to cover a view of the given size, centered. */
export function coverView(content: Size, { width, height }: Size): Rect {
  const scale = Math.max(width / content.width, height / content.height);
  const size = { width: content.width * scale, height: content.height * scale };
  return centerInRect(size, { x: 0, y: 0, width, height });
}

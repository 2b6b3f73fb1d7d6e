import type { Rotation } from '../../services/camera';
import {
  centerInRect,
  clamp,
  coverView,
  fitSize,
  transposeSize,
  type Rect,
  type Region,
  type Size,
} from '../../utils/geometry';

export const NOTE_ASPECT_RATIO = 2.1;
/** Clearance at each short edge of the frame, in points. */
export const FRAME_MARGIN = 16;
/** Clearance for the hint text at each long edge of the frame, in points. */
export const HINT_CLEARANCE = 64;

/** Converts between the screen's axes and the user's; the conversion is its own inverse. */
export function rotateSize(size: Size, rotation: Rotation): Size {
  return rotation === 0 ? size : transposeSize(size);
}

/** Returns the largest guide frame for `area`. Both rectangles use the screen's axes. */
export function layOutGuideFrame(area: Rect, rotation: Rotation): Rect {
  const { width, height } = rotateSize(area, rotation);
  const size = fitSize(NOTE_ASPECT_RATIO, {
    width: width - 2 * FRAME_MARGIN,
    height: height - 2 * HINT_CLEARANCE,
  });
  return centerInRect(rotateSize(size, rotation), area);
}

/** Maps a region of the screen-aligned photo to that photo rotated by `-rotation`. */
function rotateRegionUpright(
  { x, y, w, h }: Region,
  rotation: Rotation,
): Region {
  switch (rotation) {
    case 0:
      return { x, y, w, h };
    case 90:
      return { x: y, y: 1 - x - w, w: h, h: w };
    case -90:
      return { x: 1 - y - h, y: x, w: h, h: w };
  }
}

/** Rounds inward, so that floating-point error cannot push `start + length` past 1. */
function roundSpan(
  start: number,
  length: number,
): [start: number, length: number] {
  const steps = 4096;
  const first = clamp(Math.ceil(start * steps), 0, steps);
  const last = clamp(Math.floor((start + length) * steps), first, steps);
  return [first / steps, (last - first) / steps];
}

/** What the screen showed when the shutter was pressed. */
export interface Framing {
  /** The guide frame, in the preview's coordinates. */
  frame: Rect;
  previewSize: Size;
  rotation: Rotation;
}

/**
 * Returns the part of the upright photo that was inside the guide frame. The
 * preview shows the photo scaled to cover it, so one axis is cropped.
 */
export function mapFrameToPhoto(
  { frame, previewSize, rotation }: Framing,
  uprightPhotoSize: Size,
): Region {
  const photo = coverView(rotateSize(uprightPhotoSize, rotation), previewSize);
  const region = rotateRegionUpright(
    {
      x: (frame.x - photo.x) / photo.width,
      y: (frame.y - photo.y) / photo.height,
      w: frame.width / photo.width,
      h: frame.height / photo.height,
    },
    rotation,
  );
  const [x, w] = roundSpan(region.x, region.w);
  const [y, h] = roundSpan(region.y, region.h);
  return { x, y, w, h };
}

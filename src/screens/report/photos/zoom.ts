import type { Point, Size } from '../../../utils/geometry';

export const MAX_SCALE = 8;
export const STEP_SCALE = 3;

/** `x` and `y` offset the content's center from the viewport's center. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

function clampOffset(offset: number, overflow: number): number {
  'worklet';
  const limit = Math.max(overflow / 2, 0);
  return Math.min(Math.max(offset, -limit), limit);
}

/** Keeps the content from being dragged away from the viewport's edges. */
export function constrainZoom(zoom: Zoom, content: Size, viewport: Size): Zoom {
  'worklet';
  const { x, y, scale } = zoom;
  return {
    x: clampOffset(x, content.width * scale - viewport.width),
    y: clampOffset(y, content.height * scale - viewport.height),
    scale,
  };
}

/** Changes the scale while `focus`, relative to the viewport's center, stays in place. */
export function zoomAt(zoom: Zoom, requestedScale: number, focus: Point): Zoom {
  'worklet';
  const scale = Math.min(Math.max(requestedScale, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    x: focus.x + (zoom.x - focus.x) * ratio,
    y: focus.y + (zoom.y - focus.y) * ratio,
    scale,
  };
}

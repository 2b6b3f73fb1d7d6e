import type { IconName } from '../../../components/Icon';
import type { Schemas } from '../../../types';
import { clamp, type Point, type Size } from '../../../utils/geometry';

type CheckMethod = Schemas['CheckMethod'];

/** `number` is the item's position in the whole checklist, from 1. */
export type ChecklistItem = Schemas['ChecklistItem'] & { number?: number };

/** In display order. */
export const METHOD_ICONS: Record<CheckMethod, IconName> = {
  look: 'visibility',
  feel: 'touch-app',
  tilt: '3d-rotation',
  light: 'light-mode',
  uv: 'flashlight-on',
};

const METHODS = Object.keys(METHOD_ICONS) as CheckMethod[];

/** Groups `checklist` by method and numbers its items in that order. */
export function groupChecklist(checklist: ChecklistItem[]) {
  const items = METHODS.flatMap(method =>
    checklist.filter(item => item.method === method),
  ).map((item, index) => ({ ...item, number: index + 1 }));
  return METHODS.map(method => ({
    method,
    items: items.filter(item => item.method === method),
  })).filter(group => group.items.length > 0);
}

export const PIN_SIZE = 26;

/** Steps, in pin diameters, at which a pin is tried when its own position is taken. */
const PIN_OFFSETS = [
  [0, 0],
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
  [1, 1],
  [-1, -1],
];

/** Converts `positions`, in fractions of `photo`, to pin centers that lie inside it and apart. */
export function placePins(positions: Point[], photo: Size): Point[] {
  const radius = PIN_SIZE / 2;
  const centers: Point[] = [];
  for (const { x, y } of positions) {
    const candidates = PIN_OFFSETS.map(([column, row]) => ({
      x: clamp(
        x * photo.width + column * PIN_SIZE,
        radius,
        photo.width - radius,
      ),
      y: clamp(
        y * photo.height + row * PIN_SIZE,
        radius,
        photo.height - radius,
      ),
    }));
    const freeCandidate = candidates.find(candidate =>
      centers.every(
        center =>
          Math.round(
            Math.hypot(center.x - candidate.x, center.y - candidate.y),
          ) >= PIN_SIZE,
      ),
    );
    centers.push(freeCandidate ?? candidates[0]);
  }
  return centers;
}

/// <reference types="vite/types/importMeta.d.ts" />
import type { Side } from '../../src/utils/sides';

/** Data URLs by path, so that the camera works offline. A file is named `<id>-<side>.jpg`. */
const imageUrls = import.meta.glob<string>('../sampleNotes/*.jpg', {
  eager: true,
  query: '?inline',
  import: 'default',
});

const sampleIds = Object.keys(imageUrls).flatMap(
  path => /([^/]+)-front\.jpg$/.exec(path)?.[1] ?? [],
);

/** What can lie on the table in front of the stand-in camera. */
export const SUBJECTS = [
  ...sampleIds.map(id => ({ value: id, label: id })),
  { value: 'desk', label: 'no note' },
];

const images = new Map<string, HTMLImageElement>();

/** Resolves to null for the empty desk. */
export async function loadSubject(
  subject: string,
  side: Side,
): Promise<HTMLImageElement | null> {
  const src = imageUrls[`../sampleNotes/${subject}-${side}.jpg`];
  if (src === undefined) {
    return null;
  }
  const image = images.get(src) ?? Object.assign(new Image(), { src });
  images.set(src, image);
  await image.decode();
  return image;
}

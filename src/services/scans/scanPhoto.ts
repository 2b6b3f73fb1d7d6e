import { nanoid } from 'nanoid';
import { z } from 'zod';

import type { Services } from '..';
import type { Size } from '../../utils/geometry';
import type { Rotation } from '../camera';
import { USER_DOCUMENTS_DIRECTORY, type FilePath } from '../files';

const MAX_EDGE_PX = 2400;
export const MAX_PHOTO_BYTES = 4_000_000;
/** Tried in order until the file fits MAX_PHOTO_BYTES. */
const JPEG_QUALITIES = [88, 72, 50];

export const PHOTO_DIRECTORY = `${USER_DOCUMENTS_DIRECTORY}/scans`;

export const scanPhotoSchema = z.object({
  fileName: z.string(),
  width: z.number(),
  height: z.number(),
  /** Null for a photo from the library. */
  guideFrame: z
    .object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() })
    .nullable(),
});

export type ScanPhoto = z.infer<typeof scanPhotoSchema>;

export function getPhotoPath({
  fileName,
}: Pick<ScanPhoto, 'fileName'>): FilePath {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

/**
 * Re-encodes the temporary file at `sourceUri` as an upright JPEG within the
 * server's limits, stores it in the documents directory and removes the source.
 */
export async function storePhoto(
  {
    imageResizer,
    files,
    temporaryFiles,
  }: Pick<Services, 'imageResizer' | 'files' | 'temporaryFiles'>,
  sourceUri: string,
  rotation: Rotation = 0,
): Promise<Size & { fileName: string }> {
  try {
    for (const quality of JPEG_QUALITIES) {
      const options = {
        maxEdgePx: MAX_EDGE_PX,
        quality,
        rotation: (360 - rotation) % 360,
      };
      const { uri, width, height, sizeBytes } = await imageResizer.resize(
        sourceUri,
        options,
      );
      if (sizeBytes <= MAX_PHOTO_BYTES) {
        const fileName = `${nanoid()}.jpg`;
        await files.move(uri, getPhotoPath({ fileName }));
        return { fileName, width, height };
      }
      await temporaryFiles.remove(uri);
    }
    throw new Error(
      `The image exceeds ${MAX_PHOTO_BYTES} bytes at each quality of ${JPEG_QUALITIES}.`,
    );
  } finally {
    await temporaryFiles.remove(sourceUri);
  }
}

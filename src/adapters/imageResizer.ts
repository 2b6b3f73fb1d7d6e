import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import type { ImageResizer } from '../services/capture';

const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resize(sourceUri, { maxEdgePx, quality, rotation }) {
    const { uri, width, height, size } =
      await NativeImageResizer.createResizedImage(
        sourceUri,
        maxEdgePx,
        maxEdgePx,
        'JPEG',
        quality,
        rotation,
        undefined,
        KEEP_METADATA,
        { mode: 'contain', onlyScaleDown: true },
      );
    return { uri, width, height, sizeBytes: size };
  },
};

import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoLibrary } from '../services/capture';

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Without this, iOS returns HEIC data labelled as JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return { status: 'canceled' };
    }
    if (response.errorCode === 'permission') {
      return { status: 'denied' };
    }
    const uris = response.assets?.flatMap(asset => asset.uri ?? []) ?? [];
    if (uris.length === 0) {
      throw new Error(
        `launchImageLibrary returned no asset: ${
          response.errorMessage ?? response.errorCode
        }`,
      );
    }
    // The document picker that older Android versions fall back to ignores selectionLimit.
    return { status: 'picked', uris: uris.slice(0, maxCount) };
  },
};

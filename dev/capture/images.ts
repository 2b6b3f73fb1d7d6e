import type {
  ImageResizer,
  PhotoLibrary,
  TemporaryFiles,
} from '../../src/services/capture';
import { transposeSize } from '../../src/utils/geometry';
import { getCaptureSettings } from './settings';

/** Opens the browser's file chooser. */
export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    if (getCaptureSettings().isLibraryDenied) {
      return { status: 'denied' };
    }
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const uris = [...(input.files ?? [])]
      .slice(0, maxCount)
      .map(file => URL.createObjectURL(file));
    return uris.length > 0
      ? { status: 'picked', uris }
      : { status: 'canceled' };
  },
};

/** createImageBitmap applies the EXIF orientation, and a canvas holds no metadata. */
export const imageResizer: ImageResizer = {
  async resize(uri, { maxEdgePx, quality, rotation }) {
    if (getCaptureSettings().isStorageFull) {
      throw new Error('ENOSPC: no space left on device');
    }
    const image = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
    const scaled = {
      width: Math.round(image.width * scale),
      height: Math.round(image.height * scale),
    };
    const { width, height } =
      rotation % 180 === 0 ? scaled : transposeSize(scaled);

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true })!;
    context.imageSmoothingQuality = 'high';
    context.translate(width / 2, height / 2);
    context.rotate((rotation * Math.PI) / 180);
    context.drawImage(
      image,
      -scaled.width / 2,
      -scaled.height / 2,
      scaled.width,
      scaled.height,
    );

    const jpeg = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: quality / 100,
    });
    return {
      uri: URL.createObjectURL(jpeg),
      width,
      height,
      sizeBytes: jpeg.size,
    };
  },
};

export const temporaryFiles: TemporaryFiles = {
  remove: async uri => URL.revokeObjectURL(uri),
  getFreeBytes: async () => (getCaptureSettings().isStorageFull ? 0 : Infinity),
};

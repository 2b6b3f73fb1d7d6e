import type { CaptureServices } from '../services/capture';
import { createScanSocket } from '../services/scans/scanSocket';
import { camera } from './camera';
import { imageResizer } from './imageResizer';
import { createNotifications } from './notifications';
import { photoLibrary } from './photoLibrary';
import { temporaryFiles } from './temporaryFiles';

export function createCaptureAdapters(apiUrl: string): CaptureServices {
  return {
    camera,
    photoLibrary,
    imageResizer,
    temporaryFiles,
    notifications: createNotifications(),
    scanEvents: createScanSocket(apiUrl),
  };
}

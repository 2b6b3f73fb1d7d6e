import type { CaptureServices } from '../../src/services/capture';
import { createScanSocket } from '../../src/services/scans/scanSocket';
import { fakeCamera } from './FakeCamera';
import { imageResizer, photoLibrary, temporaryFiles } from './images';
import { createNotifications } from './notifications';
import { updateCaptureSettings } from './settings';

export function createCaptureStandIns(): CaptureServices {
  window.updateCaptureSettings = updateCaptureSettings;
  return {
    camera: fakeCamera,
    photoLibrary,
    imageResizer,
    temporaryFiles,
    notifications: createNotifications(),
    // The real client. Vite proxies /socket.io to the API.
    scanEvents: createScanSocket(window.location.origin),
  };
}

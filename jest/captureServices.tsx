import { useEffect, useImperativeHandle } from 'react';

import type { CameraAccess, CameraPreviewProps } from '../src/services/camera';
import type {
  CaptureServices,
  LocalNotification,
  PickResult,
  ResizeOptions,
  ScanEventHandlers,
} from '../src/services/capture';
import type { Schemas } from '../src/types';
import type { Point } from '../src/utils/geometry';

const CAPABILITIES = { hasTorch: true, canFocus: true, maxZoom: 8 };

/** `getPreviewProps` returns the props of the preview's latest render. */
function createTestCamera() {
  const handle = {
    capturePhoto: jest.fn(async () => 'file:///camera.jpg'),
    focusAt: jest.fn(async (_point: Point) => {}),
  };
  let previewProps: CameraPreviewProps;

  function Preview(props: CameraPreviewProps) {
    previewProps = props;
    const { ref, onStarted } = props;
    useImperativeHandle(ref, () => handle);
    useEffect(() => onStarted(CAPABILITIES), [onStarted]);
    return null;
  }

  return {
    ...handle,
    Preview,
    getPreviewProps: () => previewProps,
    getAccess: jest.fn(async (): Promise<CameraAccess> => 'granted'),
    requestPermission: jest.fn(async () => {}),
  };
}

function createTestNotifications() {
  const listeners = new Set<(id: string) => void>();
  return {
    isPermitted: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    show: jest.fn(async (_notification: LocalNotification) => {}),
    cancel: jest.fn(async (_id: string) => {}),
    subscribeToPresses(listener: (id: string) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitPress: (id: string) => listeners.forEach(listener => listener(id)),
  };
}

function createTestScanEvents() {
  const connections = new Set<ScanEventHandlers>();
  return {
    connect(_sessionToken: string, handlers: ScanEventHandlers) {
      connections.add(handlers);
      return () => connections.delete(handlers);
    },
    emitConnected: () =>
      connections.forEach(handlers => handlers.onConnected()),
    emitScanFinished: (scan: Schemas['Scan']) =>
      connections.forEach(handlers => handlers.onScanFinished(scan)),
  };
}

export function createCaptureTestServices() {
  return {
    camera: createTestCamera(),
    photoLibrary: {
      pickPhotos: jest.fn(
        async (_maxCount: number): Promise<PickResult> => ({
          status: 'canceled',
        }),
      ),
    },
    imageResizer: {
      resize: jest.fn(async (uri: string, { rotation }: ResizeOptions) => ({
        uri: `${uri}.resized`,
        sizeBytes: 900_000,
        ...(rotation === 0
          ? { width: 1800, height: 2400 }
          : { width: 2400, height: 1800 }),
      })),
    },
    temporaryFiles: {
      remove: jest.fn(async (_uri: string) => {}),
      getFreeBytes: jest.fn(async () => Infinity),
    },
    notifications: createTestNotifications(),
    scanEvents: createTestScanEvents(),
  } satisfies CaptureServices;
}

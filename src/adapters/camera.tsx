import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera as VisionCameraView,
  VisionCamera,
  getDefaultCameraDevice,
  useCameraDevice,
  useOrientation,
  usePhotoOutput,
  type CameraDevice,
  type CameraOrientation,
  type CameraRef,
  type DeviceFilter,
  type PermissionStatus,
} from 'react-native-vision-camera';

import type {
  Camera,
  CameraAccess,
  CameraPreviewProps,
  Rotation,
} from '../services/camera';

const ACCESS_BY_PERMISSION: Record<PermissionStatus, CameraAccess> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

/** The wide lens of a Pro iPhone cannot focus below 20 cm; a device with both lenses switches by itself. */
const CLOSE_FOCUS_LENSES: DeviceFilter = {
  physicalDevices: ['ultra-wide-angle', 'wide-angle'],
};

/** A clockwise quarter turn of the device is `right` on iOS and `left` on Android. */
function getClockwiseDegrees(orientation: CameraOrientation): number {
  const rightDegrees = Platform.OS === 'ios' ? 90 : 270;
  return { up: 0, right: rightDegrees, down: 180, left: 360 - rightDegrees }[
    orientation
  ];
}

/** Upside down has no entry: it is what a phone reports when tilted just past flat over a table. */
const ROTATION_BY_DEVICE_DEGREES: Partial<Record<number, Rotation>> = {
  0: 0,
  90: -90,
  270: 90,
};

/** The interface is locked to portrait on phones only, so the device is measured against it. */
function useRotation(): Rotation | undefined {
  const deviceOrientation = useOrientation('device');
  const interfaceOrientation = useOrientation('interface') ?? 'up';
  if (deviceOrientation === undefined) {
    return undefined;
  }
  const degrees =
    getClockwiseDegrees(deviceOrientation) -
    getClockwiseDegrees(interfaceOrientation);
  return ROTATION_BY_DEVICE_DEGREES[(degrees + 360) % 360];
}

/** On iOS, zoom 1 is the device's widest lens. On Android it is always the wide-angle lens. */
function getWideAngleZoom(device: CameraDevice): number {
  const hasUltraWideLens =
    Platform.OS === 'ios' &&
    device.physicalDevices.some(({ type }) => type === 'ultra-wide-angle');
  return hasUltraWideLens ? device.zoomLensSwitchFactors[0] ?? 1 : 1;
}

/** CameraX rejects a zoom or torch request when a newer one replaces it or the camera is closed. */
function isSuperseded(error: Error): boolean {
  return /OperationCanceledException|Camera is not active/.test(error.message);
}

function Preview({
  ref,
  isActive,
  isTorchOn,
  zoom,
  onStarted,
  onStopped,
  onRotationChange,
  onError,
}: CameraPreviewProps) {
  const device = useCameraDevice('back', CLOSE_FOCUS_LENSES);
  // The default container is HEIC on iOS.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const cameraRef = useRef<CameraRef>(null);
  const rotation = useRotation();
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => {
    if (rotation !== undefined) {
      onRotationChange(rotation);
    }
  }, [rotation, onRotationChange]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: 'off' },
        {},
      );
      return `file://${filePath}`;
    },
    async focusAt(point) {
      await cameraRef.current?.focusTo(point);
    },
  }));

  if (device === undefined) {
    return null;
  }

  const wideAngleZoom = getWideAngleZoom(device);
  // A stopped camera loses its torch and, on Android, its zoom. Withholding a prop meanwhile reapplies it at the next start.
  const canSetZoom = isRunning || Platform.OS === 'ios';
  const canSetTorch = isRunning && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <VisionCameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="cover"
      // The photo stays aligned with the screen, and is rotated later by the guide frame's rotation.
      orientationSource="interface"
      zoom={
        canSetZoom ? Math.min(zoom * wideAngleZoom, device.maxZoom) : undefined
      }
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => {
        setIsRunning(true);
        onStarted({
          hasTorch: device.hasTorch,
          canFocus: device.supportsFocusMetering,
          maxZoom: device.maxZoom / wideAngleZoom,
        });
      }}
      onStopped={() => {
        setIsRunning(false);
        onStopped();
      }}
      onError={error => !isSuperseded(error) && onError(error)}
    />
  );
}

export const camera: Camera = {
  Preview,

  async getAccess() {
    const access = ACCESS_BY_PERMISSION[VisionCamera.cameraPermissionStatus];
    return (await getDefaultCameraDevice('back')) === undefined
      ? 'unavailable'
      : access;
  },

  async requestPermission() {
    await VisionCamera.requestCameraPermission();
  },
};

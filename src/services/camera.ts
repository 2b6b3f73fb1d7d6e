import type { ComponentType, Ref } from 'react';

import type { Point } from '../utils/geometry';

/** Clockwise degrees by which screen content must rotate to look upright to the user. */
export type Rotation = 0 | 90 | -90;

/** `unavailable` means that the device has no back camera. */
export type CameraAccess =
  | 'granted'
  | 'undetermined'
  | 'denied'
  | 'unavailable';

export interface CameraCapabilities {
  hasTorch: boolean;
  canFocus: boolean;
  /** Relative to the wide-angle lens, as is the `zoom` prop. */
  maxZoom: number;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG whose orientation matches the screen's. */
  capturePhoto(): Promise<string>;
  /** `point` is in the preview's coordinates. */
  focusAt(point: Point): Promise<void>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  zoom: number;
  /** A photo can be captured only between `onStarted` and `onStopped`. */
  onStarted(capabilities: CameraCapabilities): void;
  onStopped(): void;
  /** Not called while the device lies flat or is upside down. */
  onRotationChange(rotation: Rotation): void;
  onError(error: Error): void;
}

export interface Camera {
  getAccess(): Promise<CameraAccess>;
  requestPermission(): Promise<void>;
  /** Fills its parent with the live image, scaled to cover and centered. */
  Preview: ComponentType<CameraPreviewProps>;
}

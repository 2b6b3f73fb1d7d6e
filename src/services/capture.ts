import type { Schemas } from '../types';
import type { Size } from '../utils/geometry';
import type { Camera } from './camera';

export type PickResult =
  | { status: 'picked'; uris: string[] }
  | { status: 'canceled' }
  | { status: 'denied' };

export interface PhotoLibrary {
  /** The URIs are temporary copies, in the order of selection. */
  pickPhotos(maxCount: number): Promise<PickResult>;
}

export interface ResizeOptions {
  maxEdgePx: number;
  /** JPEG quality from 0 to 100. */
  quality: number;
  /** Clockwise degrees, applied after the EXIF orientation. */
  rotation: number;
}

export interface ResizedImage extends Size {
  uri: string;
  sizeBytes: number;
}

export interface ImageResizer {
  /** Writes a temporary JPEG without metadata. Never scales up. */
  resize(uri: string, options: ResizeOptions): Promise<ResizedImage>;
}

export interface TemporaryFiles {
  /** Ignores a URI outside the app's temporary directories. */
  remove(uri: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
}

export interface Notifications {
  isPermitted(): Promise<boolean>;
  /** Prompts only if the system still allows it. Resolves to whether notifications are permitted. */
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /**
   * Calls `listener` once with the id of each pressed notification, including
   * one that launched the app. Returns the unsubscribe function.
   */
  subscribeToPresses(listener: (id: string) => void): () => void;
}

export interface ScanEventHandlers {
  /** Also called after a reconnection; events sent in between are lost. */
  onConnected(): void;
  onScanFinished(scan: Schemas['Scan']): void;
}

export interface ScanEvents {
  /** Returns the function that disconnects. */
  connect(sessionToken: string, handlers: ScanEventHandlers): () => void;
}

export interface CaptureServices {
  camera: Camera;
  photoLibrary: PhotoLibrary;
  imageResizer: ImageResizer;
  temporaryFiles: TemporaryFiles;
  notifications: Notifications;
  scanEvents: ScanEvents;
}

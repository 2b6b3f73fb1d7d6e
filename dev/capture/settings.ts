import type { CameraAccess, Rotation } from '../../src/services/camera';
import type { Side } from '../../src/utils/sides';

/** The state of the simulated device. The preview's panel and the end-to-end tests change it. */
export interface CaptureSettings {
  /** The id of a sample note, or `desk` for a table without a note. */
  subject: string;
  side: Side;
  rotation: Rotation;
  cameraAccess: CameraAccess;
  /** The user's answer to the camera permission prompt. */
  cameraPromptAnswer: 'granted' | 'denied';
  cameraFault: 'none' | 'session' | 'capture';
  isLibraryDenied: boolean;
  isStorageFull: boolean;
  areNotificationsPermitted: boolean;
}

declare global {
  interface Window {
    updateCaptureSettings(changes: Partial<CaptureSettings>): void;
  }
}

const STORAGE_KEY = 'captureSettings';
const DEFAULTS: CaptureSettings = {
  subject: 'euro',
  side: 'front',
  rotation: 0,
  cameraAccess: 'granted',
  cameraPromptAnswer: 'granted',
  cameraFault: 'none',
  isLibraryDenied: false,
  isStorageFull: false,
  areNotificationsPermitted: true,
};

const listeners = new Set<() => void>();
let settings: CaptureSettings = {
  ...DEFAULTS,
  ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
};

export function getCaptureSettings(): CaptureSettings {
  return settings;
}

export function updateCaptureSettings(changes: Partial<CaptureSettings>): void {
  settings = { ...settings, ...changes };
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  listeners.forEach(listener => listener());
}

export function subscribeToCaptureSettings(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

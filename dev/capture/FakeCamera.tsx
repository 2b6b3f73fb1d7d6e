import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';

import type { Camera, CameraPreviewProps } from '../../src/services/camera';
import { coverView } from '../../src/utils/geometry';
import { CameraPanel } from './CameraPanel';
import { drawScene, type NotePlacement } from './drawScene';
import { loadSubject } from './subjects';
import {
  getCaptureSettings,
  subscribeToCaptureSettings,
  updateCaptureSettings,
} from './settings';

const SENSOR_SIZE = { width: 1800, height: 2400 };
const CAPABILITIES = { hasTorch: true, canFocus: true, maxZoom: 8 };
const AIM_INTERVAL_MS = 100;
const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

/** Simulates a user who fits the note in the guide frame. Returns null while no frame is shown. */
function aimAtGuideFrame(canvas: HTMLCanvasElement): NotePlacement | null {
  const frame = document.querySelector<HTMLElement>(
    '[data-testid="guide-frame"]',
  );
  if (frame === null) {
    return null;
  }
  const sensor = coverView(SENSOR_SIZE, canvas.getBoundingClientRect());
  const scale = SENSOR_SIZE.width / sensor.width;
  const { a: cosine, b: sine } = new DOMMatrix(
    getComputedStyle(frame).transform,
  );
  return {
    center: {
      x: (frame.offsetLeft + frame.offsetWidth / 2 - sensor.x) * scale,
      y: (frame.offsetTop + frame.offsetHeight / 2 - sensor.y) * scale,
    },
    bounds: {
      width: frame.offsetWidth * scale,
      height: frame.offsetHeight * scale,
    },
    degrees: (Math.atan2(sine, cosine) * 180) / Math.PI,
  };
}

function Preview({
  ref,
  isActive,
  isTorchOn,
  zoom,
  onStarted,
  onRotationChange,
  onError,
}: CameraPreviewProps) {
  const { subject, side, rotation, cameraFault } = useSyncExternalStore(
    subscribeToCaptureSettings,
    getCaptureSettings,
  );
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const drawnSceneKey = useRef('');

  const drawIfChanged = useCallback(async () => {
    const note = await loadSubject(subject, side);
    const canvas = canvasRef.current;
    const placement = canvas && aimAtGuideFrame(canvas);
    const sceneKey = JSON.stringify([
      subject,
      side,
      placement,
      zoom,
      isTorchOn,
    ]);
    if (canvas && placement && sceneKey !== drawnSceneKey.current) {
      drawnSceneKey.current = sceneKey;
      drawScene(canvas, { note, placement, zoom, isTorchOn });
    }
  }, [subject, side, zoom, isTorchOn]);

  useEffect(() => {
    if (isActive) {
      const timer = setInterval(drawIfChanged, AIM_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isActive, drawIfChanged]);

  useEffect(() => onRotationChange(rotation), [rotation, onRotationChange]);
  useEffect(() => () => updateCaptureSettings({ side: 'front' }), []);

  useEffect(() => {
    if (cameraFault === 'session') {
      onError(new Error('Simulated camera session failure.'));
    } else {
      onStarted(CAPABILITIES);
    }
  }, [cameraFault, onError, onStarted]);

  useImperativeHandle(ref, () => ({
    focusAt: async () => {},
    async capturePhoto() {
      if (cameraFault === 'capture') {
        throw new Error('Simulated capture failure.');
      }
      await drawIfChanged();
      const uri = canvasRef.current!.toDataURL('image/jpeg', 0.95);
      // The simulated user turns the note over after each photo.
      updateCaptureSettings({ side: side === 'front' ? 'back' : 'front' });
      return uri;
    },
  }));

  return (
    <>
      <canvas ref={canvasRef} {...SENSOR_SIZE} style={CANVAS_STYLE} />
      {isActive && <CameraPanel />}
    </>
  );
}

export const fakeCamera: Camera = {
  Preview,
  getAccess: async () => getCaptureSettings().cameraAccess,

  async requestPermission() {
    const { cameraAccess, cameraPromptAnswer } = getCaptureSettings();
    if (cameraAccess === 'undetermined') {
      updateCaptureSettings({ cameraAccess: cameraPromptAnswer });
    }
  },
};

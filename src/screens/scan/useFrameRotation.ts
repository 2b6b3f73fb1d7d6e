import { useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Rotation } from '../../services/camera';

/** A shorter change of orientation is a tilt while aiming, not a turn of the phone. */
export const ROTATION_DEBOUNCE_MS = 300;

/** Follows the device. `toggleRotation` overrides it until the device is turned again. */
export function useFrameRotation() {
  const [reportedRotation, setDeviceRotation] = useState<Rotation>(0);
  const deviceRotation = useDebouncedValue(
    reportedRotation,
    ROTATION_DEBOUNCE_MS,
  );
  const [frame, setFrame] = useState({
    deviceRotation,
    rotation: deviceRotation,
  });

  if (frame.deviceRotation !== deviceRotation) {
    setFrame({ deviceRotation, rotation: deviceRotation });
  }

  function toggleRotation() {
    const sidewaysRotation = deviceRotation === 0 ? 90 : deviceRotation;
    setFrame({
      deviceRotation,
      rotation: frame.rotation === 0 ? sidewaysRotation : 0,
    });
  }

  return { rotation: frame.rotation, setDeviceRotation, toggleRotation };
}

import { useEffect, useState } from 'react';

import type { CameraAccess } from '../../services/camera';
import { useServices } from '../../services/ServicesContext';
import { useIsAppInForeground } from './useIsAppInForeground';

/** `failed` means that the camera reported an error although access is granted. */
export type CameraStatus = CameraAccess | 'checking' | 'failed';

/** Checks again on each return to the foreground, which follows a visit to the system settings. */
export function useCameraAccess() {
  const { camera, crashReports } = useServices();
  const isAppInForeground = useIsAppInForeground();
  const [status, setStatus] = useState<CameraStatus>('checking');

  useEffect(() => {
    if (isAppInForeground) {
      camera.getAccess().then(setStatus, () => setStatus('failed'));
    }
  }, [camera, isAppInForeground]);

  function reportFailure(error: unknown) {
    crashReports.reportError(error);
    setStatus('failed');
  }

  /** Prompts only while access is undetermined, so it also serves to retry after a failure. */
  async function requestAccess() {
    try {
      await camera.requestPermission();
      setStatus(await camera.getAccess());
    } catch (error) {
      reportFailure(error);
    }
  }

  return { status, requestAccess, reportFailure };
}

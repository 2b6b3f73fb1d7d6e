import { useEffect, useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import type { CameraHandle } from '../../services/camera';
import { storePhoto, type ScanPhoto } from '../../services/scans/scanPhoto';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferencesSlice';
import { mapFrameToPhoto, type Framing } from './guideFrameGeometry';
import { createDraft, hasPhoto, reduceDraft } from './scanDraft';
import { useScanQueue } from './ScanQueueContext';
import { useExclusiveOperation } from './useExclusiveOperation';
import { useOfferSystemSettings } from './useOfferSystemSettings';

/** Collects the photos of one scan. With `noteId`, it collects only a back for that note. */
export function useScanDraft(noteId: string | null, replacedScanId?: string) {
  const { t } = useTranslation();
  const services = useServices();
  const queue = useScanQueue();
  const { isBusy, runExclusively } = useExclusiveOperation();
  const offerSystemSettings = useOfferSystemSettings();
  const showToast = useToast();
  const { areNotificationsEnabled } = useAppSelector(selectPreferences);
  const [draft, dispatch] = useReducer(
    reduceDraft,
    noteId === null ? 'front' : 'back',
    createDraft,
  );
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const storedPhotos = useRef<ScanPhoto[]>([]);

  useEffect(() => () => queue.releasePhotos(storedPhotos.current), [queue]);

  function addPhotos(photos: ScanPhoto[]) {
    storedPhotos.current.push(...photos);
    dispatch({ type: 'photosAdded', photos });
  }

  function capturePhoto(camera: CameraHandle, framing: Framing) {
    return runExclusively('captureFailed', async () => {
      const photo = await storePhoto(
        services,
        await camera.capturePhoto(),
        framing.rotation,
      );
      addPhotos([{ ...photo, guideFrame: mapFrameToPhoto(framing, photo) }]);
    });
  }

  function pickPhotos() {
    return runExclusively('unreadableImage', async () => {
      const maxCount = noteId === null && !hasPhoto(draft) ? 2 : 1;
      setIsLibraryOpen(true);
      const result = await services.photoLibrary
        .pickPhotos(maxCount)
        .finally(() => setIsLibraryOpen(false));
      if (result.status === 'denied') {
        offerSystemSettings({
          icon: 'photo-library',
          title: t('scan.errors.libraryDenied.title'),
          message: t('scan.errors.libraryDenied.message'),
        });
      } else if (result.status === 'picked') {
        const photos: ScanPhoto[] = [];
        // Sequential, because each decoded photo takes tens of megabytes.
        for (const uri of result.uris) {
          photos.push({
            ...(await storePhoto(services, uri)),
            guideFrame: null,
          });
        }
        addPhotos(photos);
      }
    });
  }

  function submit() {
    return runExclusively('saveFailed', async () => {
      await queue.enqueue({ front: draft.front, back: draft.back, noteId });
      if (replacedScanId !== undefined) {
        queue.discard(replacedScanId);
      }
      services.haptics.trigger('success');
      setIsSubmitted(true);
      if (noteId !== null) {
        showToast(t('scan.pending.backQueued'));
      } else if (areNotificationsEnabled) {
        // The system prompts only once, and the first report is when the reason is clear.
        services.notifications
          .requestPermission()
          .catch(services.crashReports.reportError);
      }
    });
  }

  return {
    draft,
    dispatch,
    isBusy: isBusy || isSubmitted,
    isLibraryOpen,
    isSubmitted,
    capturePhoto,
    pickPhotos,
    submit,
  };
}

import { useEffect, useReducer, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useDialog } from '../../components/Dialog';
import type { IconName } from '../../components/Icon';
import { useToast } from '../../components/Toast';
import type { CameraHandle } from '../../services/camera';
import { storePhoto, type ScanPhoto } from '../../services/scans/scanPhoto';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferencesSlice';
import { mapFrameToPhoto, type Framing } from './guideFrameGeometry';
import { createDraft, hasPhoto, reduceDraft } from './scanDraft';
import { useScanQueue } from './ScanQueueContext';

/** Native libraries report a full disk inconsistently, so a failure below this much free space counts as one. */
const LOW_STORAGE_BYTES = 50 * 1024 * 1024;

const PROBLEM_ICONS = {
  captureFailed: 'no-photography',
  unreadableImage: 'broken-image',
  saveFailed: 'error-outline',
  storageFull: 'sd-card-alert',
} satisfies Record<string, IconName>;

type Problem = keyof typeof PROBLEM_ICONS;

/** Collects the photos of one scan. With `noteId`, it collects only a back for that note. */
export function useScanDraft(noteId: string | null, replacedScanId?: string) {
  const { t } = useTranslation();
  const services = useServices();
  const queue = useScanQueue();
  const showDialog = useDialog();
  const showToast = useToast();
  const { areNotificationsEnabled } = useAppSelector(selectPreferences);
  const [draft, dispatch] = useReducer(
    reduceDraft,
    noteId === null ? 'front' : 'back',
    createDraft,
  );
  const [isBusy, setIsBusy] = useState(false);
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // State alone would let a double tap through before the next render.
  const isRunning = useRef(false);
  const storedPhotos = useRef<ScanPhoto[]>([]);

  useEffect(() => () => queue.releasePhotos(storedPhotos.current), [queue]);

  function addPhotos(photos: ScanPhoto[]) {
    storedPhotos.current.push(...photos);
    dispatch({ type: 'photosAdded', photos });
  }

  async function showProblem(likelyProblem: Problem) {
    const freeBytes = await services.temporaryFiles
      .getFreeBytes()
      .catch(() => Infinity);
    const problem =
      freeBytes < LOW_STORAGE_BYTES ? 'storageFull' : likelyProblem;
    services.haptics.trigger('error');
    showDialog({
      icon: PROBLEM_ICONS[problem],
      title: t(`scan.problems.${problem}.title`),
      message: t(`scan.problems.${problem}.message`),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }

  async function runExclusively(
    problemOnFailure: Problem,
    operation: () => Promise<void>,
  ) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    try {
      await operation();
    } catch (error) {
      services.crashReports.reportError(error);
      await showProblem(problemOnFailure);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  async function offerLibrarySettings() {
    const isConfirmed = await showDialog({
      icon: 'photo-library',
      title: t('scan.problems.libraryDenied.title'),
      message: t('scan.problems.libraryDenied.message'),
      confirmLabel: t('scan.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await Linking.openSettings();
    }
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
        offerLibrarySettings();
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

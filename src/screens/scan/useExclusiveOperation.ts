import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/Dialog';
import type { IconName } from '../../components/Icon';
import { useServices } from '../../services/ServicesContext';

/** Native libraries report a full disk inconsistently, so a failure below this much free space counts as one. */
const LOW_STORAGE_BYTES = 50 * 1024 * 1024;

const ERROR_ICONS = {
  captureFailed: 'no-photography',
  unreadableImage: 'broken-image',
  saveFailed: 'error-outline',
  storageFull: 'sd-card-alert',
} satisfies Record<string, IconName>;

type ErrorKind = keyof typeof ERROR_ICONS;

/** Runs the Scan screen's file operations one at a time, and explains a failure in a dialog. */
export function useExclusiveOperation() {
  const { t } = useTranslation();
  const { crashReports, haptics, temporaryFiles } = useServices();
  const showDialog = useDialog();
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let a double tap through before the next render.
  const isRunning = useRef(false);

  async function showError(defaultKind: ErrorKind) {
    const freeBytes = await temporaryFiles.getFreeBytes().catch(() => Infinity);
    const kind = freeBytes < LOW_STORAGE_BYTES ? 'storageFull' : defaultKind;
    haptics.trigger('error');
    showDialog({
      icon: ERROR_ICONS[kind],
      title: t(`scan.errors.${kind}.title`),
      message: t(`scan.errors.${kind}.message`),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }

  async function runExclusively(
    errorKind: ErrorKind,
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
      crashReports.reportError(error);
      await showError(errorKind);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, runExclusively };
}

import type { TFunction } from 'i18next';

import type { LocalNotification } from '../../services/capture';
import type { PendingScan } from '../../services/scans/pendingScan';

const REPORT_ID_PREFIX = 'report:';

/** The id holds the note's id, so that a press needs no other state, even on a cold start. */
export function getReportNotificationId(noteId: string): string {
  return REPORT_ID_PREFIX + noteId;
}

export function getNotifiedNoteId(notificationId: string): string | null {
  return notificationId.startsWith(REPORT_ID_PREFIX)
    ? notificationId.slice(REPORT_ID_PREFIX.length)
    : null;
}

/** Returns null for a scan that has not finished. */
export function createScanNotification(
  { id, state }: PendingScan,
  t: TFunction,
): LocalNotification | null {
  switch (state.status) {
    case 'done':
      return {
        id: getReportNotificationId(state.noteId),
        title: t('scan.notifications.readyTitle'),
        body: t('scan.notifications.readyBody'),
      };
    case 'failed':
      return {
        id,
        title: t(`scan.failures.${state.errorCode}.title`),
        body: t(`scan.failures.${state.errorCode}.advice`),
      };
    default:
      return null;
  }
}

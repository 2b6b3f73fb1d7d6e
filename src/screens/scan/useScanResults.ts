import {
  NavigationContainerRefContext,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootRoutes, TabRoutes } from '../../navigation/types';
import type { PendingScan } from '../../services/scans/pendingScan';
import type { ScanQueue } from '../../services/scans/scanQueue';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { prefetchNote } from '../../store/noteApi';
import { selectPreferences } from '../../store/preferencesSlice';
import {
  createScanNotification,
  getNotifiedNoteId,
  getReportNotificationId,
} from './scanNotifications';
import { isAppInForeground } from './useIsAppInForeground';
import { useShowDailyLimit } from './useShowDailyLimit';

/** After this long the user may be doing something else, and a report must not open over it. */
export const AUTO_OPEN_TIMEOUT_MS = 20_000;

type RootNavigation = NavigationContainerRef<RootRoutes & TabRoutes>;

/**
 * Opens a report when its notification is pressed, and returns the functions that
 * present the queue's outcomes: at once to a user waiting on the Album, else by notification.
 */
export function useScanResults(queue: ScanQueue) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications, crashReports } = useServices();
  const { areNotificationsEnabled } = useAppSelector(selectPreferences);
  const showDailyLimit = useShowDailyLimit();
  const navigation = useContext(
    NavigationContainerRefContext,
  ) as unknown as RootNavigation;

  useEffect(
    () =>
      notifications.subscribeToPresses(notificationId => {
        const noteId = getNotifiedNoteId(notificationId);
        if (noteId === null) {
          navigation.navigate('PendingUploads');
        } else {
          navigation.navigate('Report', { noteId });
        }
      }),
    [notifications, navigation],
  );

  useEffect(
    () =>
      navigation.addListener('state', () => {
        const route = navigation.getCurrentRoute();
        if (route?.name === 'Report') {
          const { noteId } = route.params as RootRoutes['Report'];
          queue.dismissReports(noteId);
          notifications
            .cancel(getReportNotificationId(noteId))
            .catch(crashReports.reportError);
          // The report may be that of a failed scan which the user has just filed by hand.
          queue.refresh();
        }
      }),
    [navigation, queue, notifications, crashReports],
  );

  function isAlbumVisible(): boolean {
    return (
      isAppInForeground() && navigation.getCurrentRoute()?.name === 'Album'
    );
  }

  async function notify(scan: PendingScan) {
    const notification = createScanNotification(scan, t);
    if (
      notification &&
      areNotificationsEnabled &&
      (await notifications.isPermitted())
    ) {
      await notifications.show(notification);
    }
  }

  return {
    presentResult(scan: PendingScan) {
      const { id, state, createdAt } = scan;
      const isRecent =
        Date.now() - Date.parse(createdAt) < AUTO_OPEN_TIMEOUT_MS;
      const isLatest = queue.getScans().at(-1)?.id === id;

      if (state.status === 'done') {
        // RTK Query delays invalidations while a request is pending, so the Album refetches after the note.
        dispatch(prefetchNote(state.noteId));
      }
      if (state.status === 'done' && isAlbumVisible() && isRecent && isLatest) {
        navigation.navigate('Report', { noteId: state.noteId });
      } else if (state.status === 'done' || !isAlbumVisible()) {
        notify(scan).catch(crashReports.reportError);
      }
    },

    presentQuotaExceeded() {
      if (isAlbumVisible()) {
        showDailyLimit();
      }
    },
  };
}

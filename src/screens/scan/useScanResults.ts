import {
  NavigationContainerRefContext,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootRoutes, TabRoutes } from '../../navigation/types';
import type { PendingScan } from '../../services/scans/pendingScan';
import type { ScanQueue } from '../../services/scans/scanQueue';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/hooks';
import { selectPreferences } from '../../store/preferencesSlice';
import {
  createScanNotification,
  getNotifiedNoteId,
  getReportNotificationId,
} from './scanNotifications';
import { isAppInForeground } from './useIsAppInForeground';

/** After this long the user may be doing something else, and a report must not open over it. */
export const AUTO_OPEN_TIMEOUT_MS = 20_000;

type RootNavigation = NavigationContainerRef<RootRoutes & TabRoutes>;

/**
 * Opens a report when its notification is pressed, and returns the function
 * that presents a finished scan: at once to a waiting user, else by notification.
 */
export function useScanResults(queue: ScanQueue): (scan: PendingScan) => void {
  const { t } = useTranslation();
  const { notifications, crashReports } = useServices();
  const store = useAppStore();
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

  return useCallback(
    scan => {
      const isAlbumVisible =
        isAppInForeground() && navigation.getCurrentRoute()?.name === 'Album';
      const isRecent =
        Date.now() - Date.parse(scan.createdAt) < AUTO_OPEN_TIMEOUT_MS;
      const isLatest = queue.getScans().at(-1)?.id === scan.id;

      if (
        scan.state.status === 'done' &&
        isAlbumVisible &&
        isRecent &&
        isLatest
      ) {
        navigation.navigate('Report', { noteId: scan.state.noteId });
        return;
      }
      const notification = createScanNotification(scan, t);
      const isFailureVisible = scan.state.status === 'failed' && isAlbumVisible;
      if (
        notification &&
        !isFailureVisible &&
        selectPreferences(store.getState()).areNotificationsEnabled
      ) {
        notifications
          .isPermitted()
          .then(isPermitted =>
            isPermitted ? notifications.show(notification) : undefined,
          )
          .catch(crashReports.reportError);
      }
    },
    [navigation, queue, notifications, crashReports, store, t],
  );
}

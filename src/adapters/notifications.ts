import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import type { Notifications } from '../services/capture';
import { palettes } from '../theme/tokens';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Call at launch, outside React: Notifee requires its background handler that early. */
export function createNotifications(): Notifications {
  let pressListener: ((id: string) => void) | null = null;
  let undeliveredId: string | undefined;

  function deliverPress(id: string | undefined) {
    undeliveredId = pressListener ? undefined : id;
    if (id !== undefined) {
      pressListener?.(id);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification?.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    isPermitted: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    cancel: id => notifee.cancelNotification(id),

    async show(notification) {
      const channelId = await notifee.createChannel({
        id: 'scans',
        name: i18n.t('scan.notifications.channelName'),
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        ...notification,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: palettes.light.accent,
          // Without a press action, pressing the notification does not open the app.
          pressAction: { id: 'default' },
        },
      });
    },

    subscribeToPresses(listener) {
      pressListener = listener;
      if (undeliveredId !== undefined) {
        deliverPress(undeliveredId);
      } else if (Platform.OS === 'android') {
        // iOS delivers the press that launched the app as a foreground event.
        notifee
          .getInitialNotification()
          .then(initial => initial && deliverPress(initial.notification.id));
      }
      return () => {
        pressListener = null;
      };
    },
  };
}

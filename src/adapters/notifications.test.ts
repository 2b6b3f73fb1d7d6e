import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
const mockedNotifee = jest.mocked(notifee);

const PRESS = {
  type: EventType.PRESS,
  detail: { notification: { id: 'report:1' } },
};

function emitForegroundEvent(event = PRESS) {
  mockedNotifee.onForegroundEvent.mock.lastCall?.[0](event);
}

beforeEach(() => {
  Platform.OS = 'ios';
});

it('shows a notification that opens the app when pressed', async () => {
  await createNotifications().show({
    id: 'report:1',
    title: 'Title',
    body: 'Body',
  });

  expect(mockedNotifee.displayNotification.mock.lastCall?.[0]).toMatchObject({
    id: 'report:1',
    android: {
      channelId: 'scans',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])(
  'maps the authorization status %i to %s',
  async (authorizationStatus, expected) => {
    mockedNotifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    } as NotificationSettings);

    expect(await createNotifications().isPermitted()).toBe(expected);
  },
);

it('delivers a press from the background', async () => {
  const listener = jest.fn();
  createNotifications().subscribeToPresses(listener);

  await mockedNotifee.onBackgroundEvent.mock.lastCall?.[0](PRESS);

  expect(listener).toHaveBeenCalledWith('report:1');
});

it('ignores a dismissal', () => {
  const listener = jest.fn();
  createNotifications().subscribeToPresses(listener);

  emitForegroundEvent({ ...PRESS, type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a press that preceded the subscription exactly once', () => {
  const notifications = createNotifications();
  const listener = jest.fn();
  emitForegroundEvent();

  notifications.subscribeToPresses(listener)();
  notifications.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([['report:1']]);
});

it('delivers the press that launched the app on Android', async () => {
  Platform.OS = 'android';
  mockedNotifee.getInitialNotification.mockResolvedValue({
    notification: { id: 'report:1' },
    pressAction: { id: 'default' },
  });

  const pressedId = await new Promise(resolve =>
    createNotifications().subscribeToPresses(resolve),
  );

  expect(pressedId).toBe('report:1');
});

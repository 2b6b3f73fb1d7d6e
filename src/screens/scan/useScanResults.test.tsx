import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';

import { createSignedInStore } from '../../../jest/render';
import { buildServerScan, setAppState, storeScan } from '../../../jest/scans';
import { createTestServices, type TestServices } from '../../../jest/services';
import { AppProviders } from '../../AppProviders';
import { QUEUED } from '../../services/scans/pendingScan';
import { preferencesChanged } from '../../store/preferencesSlice';
import { ScanQueueProvider } from './ScanQueueProvider';
import { AUTO_OPEN_TIMEOUT_MS } from './useScanResults';

const REPORT_ROUTE = { name: 'Report', params: { noteId: 'note-1' } };
const DONE_SCAN = buildServerScan({ status: 'done', noteId: 'note-1' });

type RouteName = 'Album' | 'Settings';

const Stack = createNativeStackNavigator();
let services: TestServices;

function EmptyScreen() {
  return null;
}

function renderNavigator(initialRouteName: RouteName) {
  const store = createSignedInStore(services);
  const navigation = createNavigationContainerRef();
  render(
    <AppProviders services={services} store={store}>
      <NavigationContainer ref={navigation}>
        <ScanQueueProvider>
          <Stack.Navigator initialRouteName={initialRouteName}>
            {['Album', 'Settings', 'Report', 'Paywall'].map(name => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </ScanQueueProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  return { store, navigation };
}

async function renderWithAnalyzingScan(initialRouteName: RouteName, ageMs = 0) {
  await storeScan(
    services,
    { status: 'analyzing' },
    { createdAt: new Date(Date.now() - ageMs).toISOString() },
  );
  const result = renderNavigator(initialRouteName);
  await waitFor(() =>
    expect(services.server.history.get.map(({ url }) => url)).toContain(
      '/scans/scan-1',
    ),
  );
  return result;
}

async function finishScan(scan = DONE_SCAN) {
  await act(async () => services.scanEvents.emitScanFinished(scan));
}

beforeEach(async () => {
  services = createTestServices();
  services.server.onGet('/scans/scan-1').reply(200, buildServerScan());
  await setAppState('active');
});

it("requests a finished scan's note before its report is opened", async () => {
  await renderWithAnalyzingScan('Settings');

  await finishScan();

  expect(services.server.history.get.map(({ url }) => url)).toContain(
    '/notes/note-1',
  );
});

it('opens the report for a user who is waiting on the Album', async () => {
  const { navigation } = await renderWithAnalyzingScan('Album');

  await finishScan();

  expect(navigation.getCurrentRoute()).toMatchObject(REPORT_ROUTE);
  expect(services.notifications.show).not.toHaveBeenCalled();
});

it.each([
  ['on another screen', 'Settings', 0],
  ['after a long wait', 'Album', AUTO_OPEN_TIMEOUT_MS],
] as const)(
  'notifies instead of navigating %s',
  async (_, routeName, ageMs) => {
    const { navigation } = await renderWithAnalyzingScan(routeName, ageMs);

    await finishScan();

    expect(navigation.getCurrentRoute()?.name).toBe(routeName);
    expect(services.notifications.show).toHaveBeenCalledTimes(1);
  },
);

it('notifies of a failure in the background', async () => {
  await renderWithAnalyzingScan('Album');
  await setAppState('background');

  await finishScan(
    buildServerScan({ status: 'failed', errorCode: 'not_banknote' }),
  );

  expect(services.notifications.show.mock.lastCall?.[0].title).toBe(
    'No banknote found',
  );
});

it('opens the report when its notification is pressed', async () => {
  const { navigation } = await renderWithAnalyzingScan('Settings');
  await finishScan();

  await act(async () =>
    services.notifications.emitPress(
      services.notifications.show.mock.lastCall![0].id,
    ),
  );

  expect(navigation.getCurrentRoute()).toMatchObject(REPORT_ROUTE);
});

it('opens the report of the notification that launched the app', async () => {
  services.notifications.subscribeToPresses = listener => {
    listener('report:note-1');
    return () => true;
  };

  const { navigation } = await renderWithAnalyzingScan('Album');

  expect(navigation.getCurrentRoute()).toMatchObject(REPORT_ROUTE);
});

it('shows no notification without permission', async () => {
  services.notifications.isPermitted.mockResolvedValue(false);
  await renderWithAnalyzingScan('Settings');

  await finishScan();

  expect(services.notifications.show).not.toHaveBeenCalled();
});

it('shows no notification when they are turned off in Settings', async () => {
  const { store } = await renderWithAnalyzingScan('Settings');
  act(() =>
    store.dispatch(preferencesChanged({ areNotificationsEnabled: false })),
  );

  await finishScan();

  expect(services.notifications.show).not.toHaveBeenCalled();
});

it('opens the Paywall when the server refuses the upload of a free user', async () => {
  await storeScan(services, QUEUED);
  services.server
    .onPost('/scans')
    .reply(429, { code: 'quota_exceeded', retryAt: '2099-01-01T00:00:00Z' });

  const { navigation } = renderNavigator('Album');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('Paywall'),
  );
});

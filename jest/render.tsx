import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { App } from '../src/App';
import { AppProviders } from '../src/AppProviders';
import type { RootRoutes, ScreenProps } from '../src/navigation/types';
import { ScanQueueProvider } from '../src/screens/scan';
import { createStore } from '../src/store';
import { sessionStarted } from '../src/store/sessionSlice';
import { createTestServices, type TestServices } from './services';

const TEST_SESSION = { token: 'test-token', userId: 'user-1' };

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

export function createSignedInStore(services: TestServices) {
  const store = createStore(services);
  store.dispatch(sessionStarted(TEST_SESSION));
  return store;
}

/**
 * Renders one screen above an empty "Tabs" route for a signed-in user.
 * Navigating to any other route calls `onNavigate(name, params)`.
 */
export function renderScreen<Name extends keyof RootRoutes>(
  component: ComponentType<ScreenProps<Name>>,
  {
    params,
    services = createTestServices(),
  }: { params?: RootRoutes[Name]; services?: TestServices } = {},
) {
  const store = createSignedInStore(services);
  const navigation = createNavigationContainerRef<Record<string, undefined>>();
  const onNavigate = jest.fn();
  render(
    <AppProviders services={services} store={store}>
      <NavigationContainer
        ref={navigation}
        initialState={{
          routes: [{ name: 'Tabs' }, { name: 'Subject', params }],
        }}
        onUnhandledAction={({ payload }) => {
          const route = payload as { name: string; params?: object };
          onNavigate(route.name, route.params);
        }}
      >
        <ScanQueueProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={EmptyScreen} />
            <Stack.Screen
              name="Subject"
              component={component as ComponentType}
            />
          </Stack.Navigator>
        </ScanQueueProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  return {
    services,
    store,
    onNavigate,
    isClosed: () => navigation.getCurrentRoute()?.name === 'Tabs',
  };
}

export function renderElement(element: ReactElement, services?: TestServices) {
  return renderScreen(() => element, { services });
}

export function renderApp(services: TestServices) {
  return render(<App services={services} />);
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

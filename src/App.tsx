import { useEffect, useMemo, useState } from 'react';

import { AppProviders } from './AppProviders';
import { BrandGradient } from './components/BrandGradient';
import { CrashBoundary } from './components/CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';
import { createStore } from './store';
import {
  persistPreferences,
  restoreState,
  subscribeToDeviceState,
} from './store/lifecycle';

export function App({ services }: { services: Services }) {
  const store = useMemo(() => createStore(services), [services]);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => subscribeToDeviceState(store, services), [store, services]);
  useEffect(() => persistPreferences(store, services), [store, services]);
  useEffect(() => {
    store.dispatch(restoreState()).then(() => setIsRestored(true));
  }, [store]);

  return (
    <AppProviders services={services} store={store}>
      <CrashBoundary>
        {isRestored ? <RootNavigator /> : <BrandGradient />}
      </CrashBoundary>
    </AppProviders>
  );
}

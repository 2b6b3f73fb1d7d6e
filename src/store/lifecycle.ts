import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import type { AppStore, RootState } from '.';
import type { Services } from '../services';
import { createStoredValue } from '../services/storedValue';
import { networkChanged, selectIsOffline } from './connectionSlice';
import {
  preferencesChanged,
  preferencesSchema,
  selectPreferences,
} from './preferencesSlice';
import { restoreSession } from './session';
import type { AppThunk } from './thunk';

function subscribeToSelector<Value>(
  store: AppStore,
  selector: (state: RootState) => Value,
  onChange: (value: Value) => void,
): () => void {
  let previousValue = selector(store.getState());
  return store.subscribe(() => {
    const value = selector(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      onChange(value);
    }
  });
}

function getStoredPreferences({ storage }: Services) {
  return createStoredValue(storage, {
    key: 'preferences',
    version: 1,
    schema: preferencesSchema,
  });
}

/** Loads the preferences and the session. After a storage failure the app starts signed out. */
export function restoreState(): AppThunk {
  return async (dispatch, _, extra) => {
    try {
      dispatch(
        preferencesChanged((await getStoredPreferences(extra).read()) ?? {}),
      );
      await dispatch(restoreSession());
    } catch (error) {
      extra.crashReports.reportError(error);
    }
    extra.imageCache.trim().catch(extra.crashReports.reportError);
  };
}

/** Writes the preferences on each change. Returns the unsubscribe function. */
export function persistPreferences(
  store: AppStore,
  services: Services,
): () => void {
  return subscribeToSelector(store, selectPreferences, preferences =>
    getStoredPreferences(services)
      .write(preferences)
      .catch(services.crashReports.reportError),
  );
}

/** Dispatches network and foreground changes. Returns the unsubscribe function. */
export function subscribeToDeviceState(
  store: AppStore,
  { network }: Services,
): () => void {
  return setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const appStateSubscription = AppState.addEventListener('change', state =>
        dispatch(state === 'active' ? onFocus() : onFocusLost()),
      );
      const unsubscribeFromStore = subscribeToSelector(
        store,
        selectIsOffline,
        isOffline => dispatch(isOffline ? onOffline() : onOnline()),
      );
      const unsubscribeFromNetwork = network.subscribe(isOnline =>
        dispatch(networkChanged(isOnline)),
      );
      return () => {
        appStateSubscription.remove();
        unsubscribeFromStore();
        unsubscribeFromNetwork();
      };
    },
  );
}

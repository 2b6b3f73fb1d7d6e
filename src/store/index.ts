import { configureStore } from '@reduxjs/toolkit';

import type { Services } from '../services';
import { createDownload } from '../services/download';
import { createImageCache } from '../services/imageCache';
import { createResponseCache } from '../services/responseCache';
import { api } from './api';
import { connectionSlice } from './connectionSlice';
import { installInterceptors } from './interceptors';
import { preferencesSlice } from './preferencesSlice';
import { selectSession, sessionSlice } from './sessionSlice';
import type { ThunkExtra } from './thunk';

const reducer = {
  api: api.reducer,
  connection: connectionSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
};

/** Walking a large album's cache on every action would slow debug builds. */
const DEVELOPMENT_CHECK_OPTIONS = { ignoredPaths: [api.reducerPath] };

export function createStore(services: Services) {
  const download = createDownload(
    services,
    (): string | undefined => selectSession(store.getState())?.token,
  );
  const extraArgument: ThunkExtra = {
    ...services,
    download,
    imageCache: createImageCache(services.files, download),
    responseCache: createResponseCache(services.storage),
  };
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: DEVELOPMENT_CHECK_OPTIONS,
        serializableCheck: DEVELOPMENT_CHECK_OPTIONS,
      }).concat(api.middleware),
  });
  installInterceptors(services.http, store);
  return store;
}

export type RootState = {
  [Key in keyof typeof reducer]: ReturnType<(typeof reducer)[Key]>;
};
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];

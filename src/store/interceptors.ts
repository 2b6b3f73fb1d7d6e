import { isAxiosError, isCancel, type AxiosInstance } from 'axios';

import type { AppStore } from '.';
import { isNetworkError } from '../services/apiError';
import { createAuthorizationHeader } from '../services/httpClient';
import { serverReachabilityChanged } from './connectionSlice';
import { expireSession } from './session';
import { selectSession } from './sessionSlice';

/** Sends the bearer token, ends the session on a 401 and tracks whether the server answers. */
export function installInterceptors(
  http: AxiosInstance,
  store: AppStore,
): void {
  function getAuthorization(): string | null {
    const session = selectSession(store.getState());
    return session && createAuthorizationHeader(session.token).Authorization;
  }

  http.interceptors.request.use(request => {
    request.headers.setAuthorization(getAuthorization());
    return request;
  });

  http.interceptors.response.use(
    response => {
      store.dispatch(serverReachabilityChanged(true));
      return response;
    },
    async (error: unknown) => {
      if (isAxiosError(error) && !isCancel(error as unknown)) {
        store.dispatch(serverReachabilityChanged(!isNetworkError(error)));
        // A late 401 for a previous session's token must not end the current session.
        const authorization = error.config?.headers.Authorization;
        if (
          error.response?.status === 401 &&
          authorization &&
          authorization === getAuthorization()
        ) {
          await store.dispatch(expireSession());
        }
      }
      throw error;
    },
  );
}

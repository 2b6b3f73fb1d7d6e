import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import {
  isNetworkError,
  toApiError,
  type ApiError,
} from '../services/apiError';
import { selectSession, type StateWithSession } from './sessionSlice';
import type { ThunkExtra } from './thunk';

interface RequestOptions {
  /** Stores the response and returns the stored copy when the server is unreachable. */
  isAvailableOffline?: boolean;
}

const sendRequest: BaseQueryFn<
  AxiosRequestConfig,
  unknown,
  ApiError,
  RequestOptions
> = async (request, { extra, signal, getState }, options) => {
  const { http, responseCache, crashReports } = extra as ThunkExtra;
  const cacheKey = options?.isAvailableOffline ? http.getUri(request) : null;
  try {
    const { data } = await http.request({ ...request, signal });
    // A response that arrives after sign-out must not be stored.
    if (cacheKey && selectSession(getState() as StateWithSession)) {
      responseCache.write(cacheKey, data).catch(crashReports.reportError);
    }
    return { data: data ?? null };
  } catch (error) {
    const apiError = toApiError(error);
    const data =
      cacheKey && isNetworkError(apiError)
        ? await responseCache.read(cacheKey)
        : null;
    return data ? { data } : { error: apiError };
  }
};

/** Features add their endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: sendRequest,
  // `Collection` covers every list and aggregate of notes; `Note` takes the note's id.
  tagTypes: ['Account', 'Collection', 'Note'],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

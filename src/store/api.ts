import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import {
  isNetworkError,
  toApiError,
  type ApiError,
} from '../services/apiError';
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
> = async (request, { extra, signal }, options) => {
  const { http, responseCache, crashReports } = extra as ThunkExtra;
  const cacheKey = options?.isAvailableOffline ? http.getUri(request) : null;
  try {
    const { data } = await http.request({ ...request, signal });
    if (cacheKey) {
      responseCache.write(cacheKey, data).catch(crashReports.reportError);
    }
    return { data };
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

import { isAxiosError } from 'axios';
import { z } from 'zod';

import type { Schemas } from '../types';

export type ApiErrorCode =
  | Schemas['ApiError']['code']
  | 'network_error'
  | 'unexpected_error';

/** A plain object, so that it can be stored in Redux. */
export interface ApiError {
  code: ApiErrorCode;
  /** Null when there was no response. */
  status: number | null;
  /** ISO timestamp, set with status 429. */
  retryAt: string | null;
}

/** A proxy answers with these when it cannot reach the API. */
const GATEWAY_STATUSES = [502, 504];

// A newer server may send a code that this build does not list; getErrorMessage has a default.
const codeSchema = z.custom<ApiErrorCode>(code => typeof code === 'string');
const responseBodySchema = z.object({
  code: codeSchema,
  retryAt: z.string().nullable().default(null),
});
const apiErrorSchema = responseBodySchema.extend({
  status: z.number().nullable(),
});

const CODES_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  401: 'unauthorized',
  404: 'not_found',
  413: 'request_too_large',
  429: 'rate_limited',
  503: 'service_unavailable',
};

export function createNetworkError(): ApiError {
  return { code: 'network_error', status: null, retryAt: null };
}

/** The error for a response whose body is not the API's error shape. */
export function createStatusError(status: number): ApiError {
  if (GATEWAY_STATUSES.includes(status)) {
    return createNetworkError();
  }
  return {
    code: CODES_BY_STATUS[status] ?? 'unexpected_error',
    status,
    retryAt: null,
  };
}

/** Normalizes any thrown value. An ApiError is returned unchanged. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return (
      apiErrorSchema.safeParse(error).data ?? {
        code: 'unexpected_error',
        status: null,
        retryAt: null,
      }
    );
  }
  if (!error.response) {
    return createNetworkError();
  }
  const { status, data } = error.response;
  const body = responseBodySchema.safeParse(data);
  return body.success ? { ...body.data, status } : createStatusError(status);
}

export function isNetworkError(error: unknown): boolean {
  return toApiError(error).code === 'network_error';
}

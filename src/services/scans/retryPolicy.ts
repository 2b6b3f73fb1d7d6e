import type { ApiError } from '../apiError';
import type { ScanState } from './pendingScan';

/** The delay before each retry. A failure after the last one marks the scan failed. */
export const RETRY_DELAYS_MS = [2000, 6000, 18_000];
/** Prevents a request loop when the phone's clock is ahead of the server's. */
const MIN_THROTTLE_DELAY_MS = 10_000;

/** Returns the state of a scan whose upload ended with `error`, after `failureCount` earlier failures. */
export function getStateAfterUploadError(
  error: ApiError,
  failureCount: number,
  nowMs: number,
): ScanState {
  const throttledUntilMs = Math.max(
    error.retryAt ? Date.parse(error.retryAt) : 0,
    nowMs + MIN_THROTTLE_DELAY_MS,
  );
  switch (error.code) {
    case 'quota_exceeded':
      return { status: 'awaitingQuota', notBeforeMs: throttledUntilMs };
    case 'rate_limited':
      return { status: 'queued', failureCount, notBeforeMs: throttledUntilMs };
    case 'invalid_image':
    case 'image_too_large':
    case 'request_too_large':
      return { status: 'failed', errorCode: 'photo_rejected' };
    default: {
      const delayMs = RETRY_DELAYS_MS[failureCount];
      return delayMs === undefined
        ? { status: 'failed', errorCode: 'upload_failed' }
        : {
            status: 'queued',
            failureCount: failureCount + 1,
            notBeforeMs: nowMs + delayMs,
          };
    }
  }
}

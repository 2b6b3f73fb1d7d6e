import type { ApiErrorCode } from '../../services/apiError';

export const errors = {
  checkout_unavailable:
    'Subscriptions can’t be bought right now. Please try again later.',
  code_expired: 'That code is no longer valid. Ask for a new one.',
  conflict: 'That can’t be done right now. Wait a moment and try again.',
  image_too_large: 'That photo is too large. Try another one.',
  invalid_code: 'That code doesn’t match. Check the email and try again.',
  invalid_image: 'That photo couldn’t be opened. Try another one.',
  network_error:
    'Rosette can’t be reached. Check your connection and try again.',
  not_found: 'This is no longer in your album.',
  quota_exceeded: 'You’ve used all of today’s scans.',
  rate_limited: 'That was a lot in a short time. Wait a little and try again.',
  request_too_large: 'That is too large to send.',
  service_unavailable:
    'This isn’t available right now. Please try again later.',
  unauthorized: 'You were signed out. Sign in to continue.',
  unexpected_error: 'Something went wrong. Please try again.',
  validation_failed:
    'Some of those details weren’t accepted. Check them and try again.',
} as const satisfies Partial<Record<ApiErrorCode, string>>;

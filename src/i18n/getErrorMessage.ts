import { i18n } from '.';
import { toApiError } from '../services/apiError';
import { errors } from './en/errors';

function hasMessage(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Maps any thrown value or query error to the text that the user sees. */
export function getErrorMessage(error: unknown): string {
  const { code } = toApiError(error);
  return i18n.t(`errors.${hasMessage(code) ? code : 'unexpected_error'}`);
}

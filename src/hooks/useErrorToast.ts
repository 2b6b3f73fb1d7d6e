import { useToast } from '../components/Toast';
import { getErrorMessage } from '../i18n/getErrorMessage';

/** Returns a rejection handler that shows the error in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return error => showToast(getErrorMessage(error), 'error');
}

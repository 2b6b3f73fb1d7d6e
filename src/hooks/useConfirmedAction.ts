import { useDialog, type DialogOptions } from '../components/Dialog';
import { useToast } from '../components/Toast';
import { useErrorToast } from './useErrorToast';

interface ConfirmedAction extends DialogOptions {
  action: () => Promise<unknown>;
  successMessage?: string;
}

/**
 * Returns a function that runs `action` after a confirmation and shows the
 * result in a toast. It resolves to true if `action` ran and succeeded.
 */
export function useConfirmedAction(): (
  options: ConfirmedAction,
) => Promise<boolean> {
  const showDialog = useDialog();
  const showToast = useToast();
  const showError = useErrorToast();
  return async ({ action, successMessage, ...dialogOptions }) => {
    if (!(await showDialog(dialogOptions))) {
      return false;
    }
    try {
      await action();
    } catch (error) {
      showError(error);
      return false;
    }
    if (successMessage) {
      showToast(successMessage);
    }
    return true;
  };
}

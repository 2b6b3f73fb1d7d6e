import { useState } from 'react';

import { getErrorMessage } from '../i18n/getErrorMessage';

/** Tracks a user-initiated `action`. `run` never rejects; a failure sets `errorMessage`. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function run(...args: Args): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await action(...args);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsPending(false);
    }
  }

  return { run, isPending, errorMessage };
}

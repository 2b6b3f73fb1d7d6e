import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/getErrorMessage';
import { isNetworkError } from '../services/apiError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** The state of a failed query; a network error renders as the offline state. */
export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const isOffline = isNetworkError(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

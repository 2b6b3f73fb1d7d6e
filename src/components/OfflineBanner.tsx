import { useTranslation } from 'react-i18next';

import { selectIsOffline } from '../store/connectionSlice';
import { useAppSelector } from '../store/hooks';
import { Notice } from './Notice';

export function OfflineBanner({ className }: { className?: string }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <Notice
      tone="warning"
      icon="cloud-off"
      message={t('common.offlineBanner')}
      className={className}
    />
  ) : null;
}

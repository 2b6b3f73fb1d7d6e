import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { formatDate, formatTime } from '../../../utils/dates';
import { usePendingScans, useScanQueue } from '../ScanQueueContext';
import { useStartScan } from '../useStartScan';
import { PendingScanRow } from './PendingScanRow';

export function PendingUploadsScreen() {
  const { t } = useTranslation();
  const queue = useScanQueue();
  const startScan = useStartScan();
  const { scans } = usePendingScans();
  const failedUploads = scans.filter(
    ({ state }) =>
      state.status === 'failed' && state.errorCode === 'upload_failed',
  );

  const retryAllButton = failedUploads.length > 1 && (
    <Button
      label={t('scan.uploads.retryAll', { count: failedUploads.length })}
      icon="sync"
      onPress={() => failedUploads.forEach(({ id }) => queue.retry(id))}
    />
  );

  return (
    <Screen title={t('scan.uploads.title')} footer={retryAllButton}>
      <ScrollContent>
        {scans.length === 0 ? (
          <EmptyState
            icon="cloud-done"
            title={t('scan.uploads.emptyTitle')}
            message={t('scan.uploads.emptyMessage')}
          >
            <Button
              label={t('common.scan')}
              icon="photo-camera"
              onPress={startScan}
            />
          </EmptyState>
        ) : (
          <Text variant="small" color="secondary" className="px-1">
            {t('scan.uploads.explanation')}
          </Text>
        )}
        {scans.map(scan => (
          <View key={scan.id} className="gap-1.5">
            <Text variant="captionMedium" color="secondary" className="px-1">
              {t('scan.uploads.takenAt', {
                date: formatDate(scan.createdAt),
                time: formatTime(scan.createdAt),
              })}
            </Text>
            <ListCard>
              <PendingScanRow scan={scan} />
            </ListCard>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}

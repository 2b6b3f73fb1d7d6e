import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { usePendingScans, useScanQueue } from '../ScanQueueContext';
import { useStartScan } from '../useStartScan';
import { PendingScanRow } from './PendingScanRow';

const MAX_ROW_COUNT = 3;

function ReadyReports({ noteIds }: { noteIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useScanQueue();
  const [noteId] = noteIds;
  if (noteId === undefined) {
    return null;
  }
  return (
    <Notice
      tone="success"
      message={t('scan.pending.ready', { count: noteIds.length })}
      className="py-1"
    >
      <View className="-mr-2 flex-row">
        <Button
          label={t('scan.pending.view')}
          accessibilityLabel={t('scan.pending.viewReport')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('Report', { noteId })}
        />
        <IconButton
          icon="close"
          color="success"
          accessibilityLabel={t('common.dismiss')}
          onPress={() => queue.dismissReports()}
        />
      </View>
    </Notice>
  );
}

/** The Album's cards for unopened reports and for unfinished and failed scans. */
export function PendingScans() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startScan = useStartScan();
  const { scans, readyNoteIds } = usePendingScans();
  const hasUnfinishedScan = scans.some(
    ({ state }) => state.status !== 'failed',
  );
  const hasHiddenScans = scans.length > MAX_ROW_COUNT;

  return (
    <>
      <ReadyReports noteIds={readyNoteIds} />
      {scans.length > 0 && (
        <ListCard>
          {scans.slice(0, MAX_ROW_COUNT).map(scan => (
            <PendingScanRow key={scan.id} scan={scan} />
          ))}
          {(hasUnfinishedScan || hasHiddenScans) && (
            <View className="flex-row flex-wrap justify-around">
              {hasUnfinishedScan && (
                <Button
                  label={t('scan.pending.scanAnother')}
                  icon="add-a-photo"
                  variant="text"
                  isCompact
                  onPress={startScan}
                />
              )}
              {hasHiddenScans && (
                <Button
                  label={t('scan.pending.seeAll', { count: scans.length })}
                  variant="text"
                  isCompact
                  onPress={() => navigation.navigate('PendingUploads')}
                />
              )}
            </View>
          )}
        </ListCard>
      )}
    </>
  );
}

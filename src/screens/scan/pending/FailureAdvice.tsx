import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import {
  hasAnalysisFailed,
  type FailureCode,
  type PendingScan,
} from '../../../services/scans/pendingScan';
import { useScanQueue } from '../ScanQueueContext';
import { useStartScan } from '../useStartScan';
import { useDiscardScan } from './useDiscardScan';

type Action = 'retry' | 'retake' | 'findInCatalog' | 'enterManually';

/** The first action is the one most likely to help. */
const ACTIONS: Record<FailureCode, Action[]> = {
  not_banknote: ['retake', 'retry'],
  unreadable_photo: ['retake', 'retry', 'findInCatalog', 'enterManually'],
  unidentified: ['findInCatalog', 'enterManually', 'retake', 'retry'],
  analysis_error: ['retry'],
  upload_failed: ['retry'],
  photo_rejected: ['retake'],
};

export function FailureAdvice({
  scan,
  errorCode,
}: {
  scan: PendingScan;
  errorCode: FailureCode;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useScanQueue();
  const startScan = useStartScan();
  const discardScan = useDiscardScan();
  const { id: scanId, noteId } = scan;

  const handlers: Record<Action, () => void> = {
    retry: () => queue.retry(scanId),
    retake: () =>
      noteId === null
        ? startScan({ replacedScanId: scanId })
        : navigation.navigate('Scan', { noteId, replacedScanId: scanId }),
    findInCatalog: () => navigation.navigate('CatalogSearch', { scanId }),
    enterManually: () => navigation.navigate('ManualEntry', { scanId }),
  };

  return (
    <>
      <Text variant="small" color="secondary">
        {t(`scan.failures.${errorCode}.advice`)}{' '}
        {hasAnalysisFailed(scan) && t('scan.pending.notCounted')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {ACTIONS[errorCode].map((action, index) => (
          <Button
            key={action}
            label={t(`scan.pending.${action}`)}
            variant={index === 0 ? 'primary' : 'secondary'}
            isCompact
            className="grow basis-[45%]"
            onPress={handlers[action]}
          />
        ))}
        <Button
          label={t('scan.pending.discard')}
          accessibilityLabel={t('scan.pending.discardScan')}
          variant="text"
          isCompact
          className="grow basis-[45%]"
          onPress={() => discardScan(scanId)}
        />
      </View>
    </>
  );
}

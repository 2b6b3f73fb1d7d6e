import { useTranslation } from 'react-i18next';

import { useDialog } from '../../../components/Dialog';
import { useScanQueue } from '../ScanQueueContext';

/** Returns a function that discards a scan after the user's confirmation. */
export function useDiscardScan(): (scanId: string) => Promise<void> {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const queue = useScanQueue();

  return async scanId => {
    const isConfirmed = await showDialog({
      icon: 'delete-outline',
      title: t('scan.pending.discardTitle'),
      message: t('scan.pending.discardMessage'),
      confirmLabel: t('scan.pending.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      queue.discard(scanId);
    }
  };
}

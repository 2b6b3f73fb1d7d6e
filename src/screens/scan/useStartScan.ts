import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/Dialog';
import type { ScanParams } from '../../navigation/scanRoutes';
import {
  isAwaitingUpload,
  type PendingScan,
} from '../../services/scans/pendingScan';
import { useGetAccountQuery } from '../../store/accountApi';
import type { Schemas } from '../../types';
import { formatTime } from '../../utils/dates';
import { usePendingScans } from './ScanQueueContext';

/** Subtracts the scans that the server has not yet counted. `usage` may be cached from before the reset. */
export function countScansLeft(
  usage: Schemas['Usage'],
  scans: PendingScan[],
  nowMs: number,
): number {
  const allowance =
    nowMs < Date.parse(usage.resetsAt) ? usage.scansLeft : usage.dailyLimit;
  const queuedCount = scans.filter(
    scan => scan.noteId === null && isAwaitingUpload(scan),
  ).length;
  return Math.max(0, allowance - queuedCount);
}

/** Returns null until the account has been loaded once. */
export function useScansLeft(): number | null {
  const { data: account } = useGetAccountQuery();
  const { scans } = usePendingScans();
  return account ? countScansLeft(account.usage, scans, Date.now()) : null;
}

/** Returns a function that opens the Scan screen or, at the daily limit, the Paywall or the reset time. */
export function useStartScan(): (params?: ScanParams) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { data: account } = useGetAccountQuery();
  const { scans } = usePendingScans();

  return params => {
    if (
      account === undefined ||
      countScansLeft(account.usage, scans, Date.now()) > 0
    ) {
      navigation.navigate('Scan', params);
    } else if (account.entitlement.isPremium) {
      const { dailyLimit, resetsAt } = account.usage;
      showDialog({
        icon: 'schedule',
        title: t('scan.limit.title'),
        message: t('scan.limit.message', {
          limit: dailyLimit,
          time: formatTime(resetsAt),
        }),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    } else {
      navigation.navigate('Paywall');
    }
  };
}

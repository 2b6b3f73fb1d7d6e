import { useNavigation } from '@react-navigation/native';

import type { ScanParams } from '../../navigation/scanRoutes';
import {
  isAwaitingUpload,
  type PendingScan,
} from '../../services/scans/pendingScan';
import { useGetAccountQuery } from '../../store/accountApi';
import type { Schemas } from '../../types';
import { usePendingScans } from './ScanQueueContext';
import { useShowDailyLimit } from './useShowDailyLimit';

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

/** Returns a function that opens the Scan screen or, at the daily limit, explains the limit. */
export function useStartScan(): (params?: ScanParams) => void {
  const navigation = useNavigation();
  const showDailyLimit = useShowDailyLimit();
  const { data: account } = useGetAccountQuery();
  const { scans } = usePendingScans();

  return params => {
    if (account && countScansLeft(account.usage, scans, Date.now()) === 0) {
      showDailyLimit();
    } else {
      navigation.navigate('Scan', params);
    }
  };
}

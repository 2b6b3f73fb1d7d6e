import { createContext, useMemo, useSyncExternalStore } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { isUnsent } from '../../services/scans/pendingScan';
import type { ScanQueue } from '../../services/scans/scanQueue';

export const ScanQueueContext = createContext<ScanQueue | null>(null);

export function useScanQueue(): ScanQueue {
  return useRequiredContext(ScanQueueContext, 'ScanQueueProvider');
}

/** `scans` are unfinished or failed, newest first. `readyNoteIds` are reports not yet opened, newest first. */
export function usePendingScans() {
  const queue = useScanQueue();
  const allScans = useSyncExternalStore(queue.subscribe, queue.getScans);
  return useMemo(() => {
    const newestFirst = [...allScans].reverse();
    return {
      scans: newestFirst.filter(({ state }) => state.status !== 'done'),
      readyNoteIds: newestFirst.flatMap(({ state }) =>
        state.status === 'done' ? state.noteId : [],
      ),
      unsentCount: allScans.filter(isUnsent).length,
    };
  }, [allScans]);
}

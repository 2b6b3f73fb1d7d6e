import {
  useEffect,
  useEffectEvent,
  useMemo,
  type PropsWithChildren,
} from 'react';

import { createScanQueue } from '../../services/scans/scanQueue';
import { useServices } from '../../services/ServicesContext';
import { useGetAccountQuery } from '../../store/accountApi';
import { api } from '../../store/api';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSession } from '../../store/sessionSlice';
import { ScanQueueContext } from './ScanQueueContext';
import { useIsAppInForeground } from './useIsAppInForeground';
import { useScanResults } from './useScanResults';

/** Runs the scan queue for the signed-in user. Render it inside the NavigationContainer. */
export function ScanQueueProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const dispatch = useAppDispatch();
  const sessionToken = useAppSelector(selectSession)?.token;
  const isAppInForeground = useIsAppInForeground();
  const scansLeft = useGetAccountQuery().data?.usage.scansLeft ?? 0;
  const queue = useMemo(() => createScanQueue(services), [services]);
  const results = useScanResults(queue);
  const presentResult = useEffectEvent(results.presentResult);
  const presentQuotaExceeded = useEffectEvent(results.presentQuotaExceeded);

  useEffect(() => {
    if (sessionToken !== undefined) {
      return queue.start(sessionToken, {
        onScanFinished: scan => presentResult(scan),
        onQuotaExceeded: () => presentQuotaExceeded(),
        onServerDataChanged(noteId) {
          const noteTags =
            noteId === null
              ? []
              : (['Collection', { type: 'Note', id: noteId }] as const);
          dispatch(api.util.invalidateTags(['Account', ...noteTags]));
        },
      });
    }
  }, [queue, sessionToken, dispatch]);

  useEffect(
    () => queue.setInForeground(isAppInForeground),
    [queue, isAppInForeground],
  );

  useEffect(() => {
    if (scansLeft > 0) {
      queue.resumeAfterQuota();
    }
  }, [queue, scansLeft]);

  return <ScanQueueContext value={queue}>{children}</ScanQueueContext>;
}

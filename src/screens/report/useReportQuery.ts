import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import { api } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { useGetNoteQuery } from '../../store/noteApi';
import type { Scan } from '../../types';

/** The socket normally reports the result first. */
const POLLING_INTERVAL_MS = 10_000;

export function isAnalyzing({ status }: Scan): boolean {
  return status === 'queued' || status === 'analyzing';
}

/** Loads a note, polls it during a new analysis and announces the result. */
export function useReportQuery(noteId: string) {
  const { t } = useTranslation();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const [lastScan, setLastScan] = useState<Scan>();
  const noteQuery = useGetNoteQuery(noteId, {
    refetchOnMountOrArgChange: true,
    pollingInterval:
      lastScan && isAnalyzing(lastScan) ? POLLING_INTERVAL_MS : 0,
  });
  const scan = noteQuery.currentData?.scan;

  useEffect(() => {
    const hasFinished =
      scan &&
      scan.id === lastScan?.id &&
      !isAnalyzing(scan) &&
      (isAnalyzing(lastScan) || scan.completedAt !== lastScan.completedAt);
    if (hasFinished && scan.status === 'done') {
      showToast(t('report.analysis.done'));
      dispatch(api.util.invalidateTags(['Collection']));
    } else if (hasFinished) {
      showToast(t('report.analysis.failed'), 'error');
    }
    setLastScan(scan);
  }, [scan, lastScan, showToast, dispatch, t]);

  return noteQuery;
}

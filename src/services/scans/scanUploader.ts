import { toApiError } from '../apiError';
import { QUEUED, type PendingScan } from './pendingScan';
import type { PendingScanStore } from './pendingScanStore';
import { getStateAfterUploadError } from './retryPolicy';
import type { ScanRequests, ServerScan } from './scanRequests';

/** A longer timer would drift from the wall clock while the device sleeps. */
const MAX_TIMER_MS = 60_000;

interface Dependencies {
  store: PendingScanStore;
  requests: ScanRequests;
  onAccepted(scan: PendingScan, serverScan: ServerScan): void;
  onQuotaExceeded(): void;
}

function getDueTimeMs({ state }: PendingScan): number {
  return 'notBeforeMs' in state ? state.notBeforeMs : Infinity;
}

/** Uploads the due scans of `store` one at a time, oldest first, while enabled. */
export function createScanUploader({
  store,
  requests,
  onAccepted,
  onQuotaExceeded,
}: Dependencies) {
  let isEnabled = false;
  let activeUpload: AbortController | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** False once a socket event has reported the result, which can precede the upload's response. */
  function isUploading(id: string): boolean {
    return store.get(id)?.state.status === 'uploading';
  }

  function handleError(scan: PendingScan, thrown: unknown) {
    const error = toApiError(thrown);
    // The note has been deleted, or already has the back from a request whose response was lost.
    if (
      scan.noteId !== null &&
      (error.code === 'not_found' || error.code === 'conflict')
    ) {
      store.remove(scan.id);
      return;
    }
    const failureCount =
      scan.state.status === 'queued' ? scan.state.failureCount : 0;
    store.update(scan.id, {
      state: getStateAfterUploadError(error, failureCount, Date.now()),
    });
    if (error.code === 'quota_exceeded') {
      onQuotaExceeded();
    }
  }

  async function upload(scan: PendingScan, signal: AbortSignal) {
    function onProgress(progress: number) {
      if (!signal.aborted && isUploading(scan.id)) {
        store.update(scan.id, { state: { status: 'uploading', progress } });
      }
    }

    store.update(scan.id, { state: { status: 'uploading', progress: 0 } });
    try {
      const serverScan = await requests.send(scan, { signal, onProgress });
      if (isUploading(scan.id)) {
        onAccepted(scan, serverScan);
      }
    } catch (error) {
      if (isUploading(scan.id) && signal.aborted) {
        store.update(scan.id, { state: QUEUED });
      } else if (isUploading(scan.id)) {
        handleError(scan, error);
      }
    }
  }

  /** Starts the next due upload, or sets a timer for the earliest delayed one. */
  function schedule() {
    clearTimeout(timer);
    if (!isEnabled || activeUpload) {
      return;
    }
    const scans = store.getAll();
    const dueScan = scans.find(scan => getDueTimeMs(scan) <= Date.now());
    const nextDueTimeMs = Math.min(...scans.map(getDueTimeMs));
    if (dueScan) {
      activeUpload = new AbortController();
      upload(dueScan, activeUpload.signal).finally(() => {
        activeUpload = null;
        schedule();
      });
    } else if (nextDueTimeMs !== Infinity) {
      timer = setTimeout(
        schedule,
        Math.min(nextDueTimeMs - Date.now(), MAX_TIMER_MS),
      );
    }
  }

  return {
    schedule,

    /** Disabling aborts the active upload, which is queued again with all its retries. */
    setEnabled(value: boolean) {
      isEnabled = value;
      if (!isEnabled) {
        activeUpload?.abort();
      }
      schedule();
    },
  };
}

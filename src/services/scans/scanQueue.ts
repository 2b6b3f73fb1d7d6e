import { nanoid } from 'nanoid';

import type { Services } from '..';
import { toApiError } from '../apiError';
import { QUEUED, hasAnalysisFailed, type PendingScan } from './pendingScan';
import { createPendingScanStore } from './pendingScanStore';
import {
  createScanRequests,
  toScanState,
  type ServerScan,
} from './scanRequests';
import { createScanUploader } from './scanUploader';

export const POLL_INTERVAL_MS = 10_000;

export type ScanSubmission = Pick<PendingScan, 'front' | 'back' | 'noteId'>;

export interface ScanQueueListener {
  /** The allowance, and the note with `noteId` if there is one, may have changed. */
  onServerDataChanged(noteId: string | null): void;
  /** Called once each time that a scan's analysis ends, with its state `done` or `failed`. */
  onScanFinished(scan: PendingScan): void;
  /** The server refused an upload, which now awaits the daily reset. */
  onQuotaExceeded(): void;
}

export type ScanQueue = ReturnType<typeof createScanQueue>;

/** Takes each scan from submission to its result: durable storage, upload, socket event or poll. */
export function createScanQueue(services: Services) {
  const store = createPendingScanStore(services);
  const requests = createScanRequests(services);
  let listener: ScanQueueListener | null = null;
  let isInForeground = true;

  const uploader = createScanUploader({
    store,
    requests,
    onQuotaExceeded() {
      listener?.onServerDataChanged(null);
      listener?.onQuotaExceeded();
    },
    onAccepted(scan, serverScan) {
      if (scan.noteId === null) {
        applyServerScan(serverScan);
      } else {
        // From here on, the note itself reports the state of its new analysis.
        store.remove(scan.id);
      }
      listener?.onServerDataChanged(serverScan.noteId);
    },
  });

  function applyServerScan(serverScan: ServerScan) {
    const scan = store.get(serverScan.id);
    const state = toScanState(serverScan);
    if (scan === undefined || scan.state.status === 'done') {
      return;
    }
    if (hasAnalysisFailed(scan)) {
      // The user has filed the scan by hand, and has seen its report.
      if (state.status === 'done') {
        store.remove(scan.id);
      }
      return;
    }
    store.update(scan.id, { state });
    if (state.status !== 'analyzing') {
      listener?.onScanFinished({ ...scan, state });
    }
  }

  function handleFinishedScan(serverScan: ServerScan) {
    applyServerScan(serverScan);
    listener?.onServerDataChanged(serverScan.noteId);
  }

  /** A response is dropped if the scan changed meanwhile. After an error, the next poll asks again. */
  async function refreshScan(scan: PendingScan) {
    try {
      const serverScan = await requests.fetch(scan.id);
      if (
        store.get(scan.id) === scan &&
        toScanState(serverScan).status !== scan.state.status
      ) {
        handleFinishedScan(serverScan);
      }
    } catch (error) {
      if (
        store.get(scan.id) === scan &&
        toApiError(error).code === 'not_found'
      ) {
        store.update(scan.id, {
          state: { status: 'failed', errorCode: 'upload_failed' },
          isRetry: false,
        });
      }
    }
  }

  function poll() {
    if (isInForeground) {
      store
        .getAll()
        .filter(({ state }) => state.status === 'analyzing')
        .forEach(refreshScan);
    }
  }

  /** Asks the server about every scan that it holds, including the failed ones. */
  function refresh() {
    store
      .getAll()
      .filter(
        scan => scan.state.status === 'analyzing' || hasAnalysisFailed(scan),
      )
      .forEach(refreshScan);
  }

  return {
    getScans: store.getAll,
    subscribe: store.subscribe,
    releasePhotos: store.releasePhotos,
    refresh,

    /** Loads the stored scans and processes them. Returns the function that stops the queue. */
    start(sessionToken: string, queueListener: ScanQueueListener): () => void {
      listener = queueListener;
      store
        .open()
        .then(() => {
          uploader.schedule();
          refresh();
        })
        .catch(services.crashReports.reportError);
      const unsubscribeFromNetwork = services.network.subscribe(
        uploader.setEnabled,
      );
      const disconnect = services.scanEvents.connect(sessionToken, {
        onConnected: refresh,
        onScanFinished: handleFinishedScan,
      });
      const pollTimer = setInterval(poll, POLL_INTERVAL_MS);

      return () => {
        listener = null;
        store.close();
        clearInterval(pollTimer);
        disconnect();
        unsubscribeFromNetwork();
        uploader.setEnabled(false);
      };
    },

    /** Timers do not run while the app is suspended, so a return to the foreground checks at once. */
    setInForeground(value: boolean) {
      isInForeground = value;
      uploader.schedule();
      poll();
    },

    /** Resolves once the scan is stored, before anything is sent. */
    async enqueue(submission: ScanSubmission): Promise<void> {
      await store.add({
        ...submission,
        id: nanoid(),
        createdAt: new Date().toISOString(),
        isRetry: false,
        state: QUEUED,
      });
      uploader.schedule();
    },

    retry(id: string) {
      const scan = store.get(id);
      if (scan?.state.status === 'failed') {
        store.update(id, {
          state: QUEUED,
          isRetry: scan.isRetry || hasAnalysisFailed(scan),
        });
        uploader.schedule();
      }
    },

    /** Uploads the scans that await the daily reset now, for example after an upgrade. */
    resumeAfterQuota() {
      store
        .getAll()
        .filter(({ state }) => state.status === 'awaitingQuota')
        .forEach(({ id }) => store.update(id, { state: QUEUED }));
      uploader.schedule();
    },

    /** Deletes an unsent or failed scan. The server's copy expires by itself if the request fails. */
    discard(id: string) {
      store.remove(id);
      requests.discard(id).catch(() => {});
    },

    /** Stops listing the done scans of `noteId`, or all done scans if it is omitted. */
    dismissReports(noteId?: string) {
      for (const { id, state } of store.getAll()) {
        if (
          state.status === 'done' &&
          (noteId === undefined || state.noteId === noteId)
        ) {
          store.remove(id);
        }
      }
    },
  };
}

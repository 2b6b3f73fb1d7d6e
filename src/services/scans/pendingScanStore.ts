import { z } from 'zod';

import type { Services } from '..';
import { USER_KEY_PREFIX } from '../device';
import type { FilePath } from '../files';
import { createStoredValue } from '../storedValue';
import {
  QUEUED,
  pendingScanSchema,
  type PendingScan,
  type ScanState,
} from './pendingScan';
import { PHOTO_DIRECTORY, getPhotoPath, type ScanPhoto } from './scanPhoto';

type ScanChanges = { state: ScanState; isRetry?: boolean };

export type PendingScanStore = ReturnType<typeof createPendingScanStore>;

function listPhotos({ front, back }: PendingScan): ScanPhoto[] {
  return [front, back].filter(photo => photo !== null);
}

/** The observable, persisted list of pending scans, oldest first. */
export function createPendingScanStore({
  storage,
  files,
  crashReports,
}: Pick<Services, 'storage' | 'files' | 'crashReports'>) {
  const storedScans = createStoredValue(storage, {
    key: `${USER_KEY_PREFIX}pendingScans`,
    version: 1,
    schema: z.array(pendingScanSchema),
  });
  const listeners = new Set<() => void>();
  let scans: PendingScan[] = [];
  let isOpen = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function publish(nextScans: PendingScan[]) {
    scans = nextScans;
    listeners.forEach(listener => listener());
  }

  /** Storage operations run one at a time, so an older list never overwrites a newer one. */
  function runInOrder(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  /** A failure is only reported: the stored state is then older, and replaying from it is safe. */
  function runInBackground(operation: () => Promise<unknown>) {
    runInOrder(async () => {
      if (isOpen) {
        await operation();
      }
    }).catch(crashReports.reportError);
  }

  function save() {
    runInBackground(() => storedScans.write(scans));
  }

  async function removeUnreferencedFiles(paths: FilePath[]) {
    const referencedPaths = new Set(
      scans.flatMap(listPhotos).map(getPhotoPath),
    );
    await Promise.all(
      paths
        .filter(path => !referencedPaths.has(path))
        .map(path => files.remove(path)),
    );
  }

  /** Removes those of `photos` that belong to no pending scan. */
  function releasePhotos(photos: ScanPhoto[]) {
    runInBackground(() => removeUnreferencedFiles(photos.map(getPhotoPath)));
  }

  function get(id: string): PendingScan | undefined {
    return scans.find(scan => scan.id === id);
  }

  return {
    get,
    releasePhotos,
    getAll: () => scans,

    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Loads the stored scans. An upload that the app's exit interrupted is queued again. */
    async open(): Promise<void> {
      await runInOrder(async () => {
        const loadedScans = (await storedScans.read()) ?? [];
        isOpen = true;
        publish(
          loadedScans.map(scan =>
            scan.state.status === 'uploading'
              ? { ...scan, state: QUEUED }
              : scan,
          ),
        );
      });
      // A draft that was open when the app exited has left its photos behind.
      runInBackground(async () => {
        const entries = await files.list(PHOTO_DIRECTORY);
        await removeUnreferencedFiles(entries.map(entry => entry.path));
      });
    },

    /** Stops all writes, so that a late response cannot restore data that sign-out has cleared. */
    close() {
      isOpen = false;
    },

    /** Lists `scan` only once it is stored. Rejects if it cannot be stored. */
    add: (scan: PendingScan) =>
      runInOrder(async () => {
        if (!isOpen) {
          throw new Error(
            'The store is not open; a write would replace the stored scans.',
          );
        }
        await storedScans.write([...scans, scan]);
        publish([...scans, scan]);
      }),

    /** Ignores an unknown `id`. A done scan's photos are removed, since the server has them. */
    update(id: string, changes: ScanChanges) {
      const scan = get(id);
      if (scan === undefined) {
        return;
      }
      const { state } = changes;
      const isDone = state.status === 'done';
      const updatedScan = {
        ...scan,
        ...changes,
        ...(isDone && { front: null, back: null }),
      };
      publish(scans.map(other => (other === scan ? updatedScan : other)));
      if (state.status !== 'uploading') {
        save();
      }
      if (isDone) {
        releasePhotos(listPhotos(scan));
      }
    },

    remove(id: string) {
      const scan = get(id);
      if (scan) {
        publish(scans.filter(other => other !== scan));
        save();
        releasePhotos(listPhotos(scan));
      }
    },
  };
}

import type { Download } from './download';
import { USER_CACHE_DIRECTORY, type FilePath, type Files } from './files';

const DIRECTORY = `${USER_CACHE_DIRECTORY}/images`;
export const MAX_CACHE_BYTES = 150 * 1024 * 1024;

export type ImageCache = ReturnType<typeof createImageCache>;

function getPath(key: string): FilePath {
  return `${DIRECTORY}/${key}.jpg`;
}

/**
 * Caches the server's images, which are immutable, as files. Image cannot load
 * them directly because Android drops its Authorization header.
 */
export function createImageCache(files: Files, download: Download) {
  const pendingLoads = new Map<string, Promise<FilePath>>();

  async function downloadIfMissing(key: string): Promise<FilePath> {
    const path = getPath(key);
    if (!(await files.exists(path))) {
      await download(`/images/${key}`, path);
    }
    return path;
  }

  return {
    /** Resolves to the cached file. Concurrent calls share one download. */
    load(key: string): Promise<FilePath> {
      const pendingLoad =
        pendingLoads.get(key) ??
        downloadIfMissing(key).finally(() => pendingLoads.delete(key));
      pendingLoads.set(key, pendingLoad);
      return pendingLoad;
    },

    remove: (key: string) => files.remove(getPath(key)),

    /** Removes the oldest files until the cache fits MAX_CACHE_BYTES. */
    async trim(): Promise<void> {
      const entries = await files.list(DIRECTORY);
      entries.sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
      let totalBytes = 0;
      for (const entry of entries) {
        totalBytes += entry.sizeBytes;
        if (totalBytes > MAX_CACHE_BYTES) {
          await files.remove(entry.path);
        }
      }
    },
  };
}

import type {
  Clipboard,
  CrashReports,
  Haptics,
  KeyValueStorage,
  Network,
  ShareSheet,
} from '../../src/services/device';
import { getFileName } from '../../src/services/files';
import { readBlob } from './files';

export function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    get: async key => localStorage.getItem(prefix + key),
    set: async (key, value) => localStorage.setItem(prefix + key, value),
    remove: async key => localStorage.removeItem(prefix + key),
    listKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export const network: Network = {
  subscribe(listener) {
    const controller = new AbortController();
    const notify = () => listener(navigator.onLine);
    window.addEventListener('online', notify, { signal: controller.signal });
    window.addEventListener('offline', notify, { signal: controller.signal });
    notify();
    return () => controller.abort();
  },
};

export const clipboard: Clipboard = {
  setText: text => navigator.clipboard.writeText(text),
};

export const haptics: Haptics = { trigger() {} };

/** Saves the shared file as a browser download. */
export const shareSheet: ShareSheet = {
  async shareFile({ path }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await readBlob(path));
    link.download = getFileName(path);
    link.click();
  },
};

export const crashReports: CrashReports = {
  setUserId() {},
  reportError: error => console.error(error),
};

/** Opens `url` in a new tab and resolves when this tab regains focus. */
export function openBrowser(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
  return new Promise(resolve =>
    window.addEventListener('focus', () => resolve(), { once: true }),
  );
}

import MockAdapter from 'axios-mock-adapter';

import type { Services } from '../src/services';
import type {
  DatePickerProps,
  KeyValueStorage,
  Network,
} from '../src/services/device';
import type { FilePath, Files } from '../src/services/files';
import { createHttpClient } from '../src/services/httpClient';
import { createServerBilling } from '../src/services/serverBilling';
import { createCaptureTestServices } from './captureServices';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    get: async key => values.get(key) ?? null,
    async set(key, value) {
      values.set(key, value);
    },
    async remove(key) {
      values.delete(key);
    },
    listKeys: async () => [...values.keys()],
  };
}

/** A moved or downloaded file's content is its source URI. */
export function createMemoryFiles(): Files {
  const contents = new Map<FilePath, string>();
  const listDescendants = (directory: FilePath) =>
    [...contents.keys()].filter(path => path.startsWith(`${directory}/`));
  async function write(path: FilePath, content: string) {
    contents.set(path, content);
  }
  return {
    exists: async path => contents.has(path),
    getUri: async path => `file:///${path}`,
    move: (sourceUri, path) => write(path, sourceUri),
    readBase64: async path => contents.get(path) ?? '',
    writeBase64: write,
    download: jest.fn((url, _, path) => write(path, url).then(() => 200)),
    createUploadPart: async (path, type) => ({
      uri: `file:///${path}`,
      name: path,
      type,
    }),
    list: async directory =>
      listDescendants(directory).map((path, index) => ({
        path,
        sizeBytes: contents.get(path)!.length,
        modifiedAtMs: index,
      })),
    async remove(path) {
      [path, ...listDescendants(path)].forEach(match => contents.delete(match));
    },
  };
}

function createTestNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  const subscribe: Network['subscribe'] = listener => {
    listeners.add(listener);
    listener(isOnline);
    return () => listeners.delete(listener);
  };
  function setOnline(value: boolean) {
    isOnline = value;
    listeners.forEach(listener => listener(value));
  }
  return { subscribe, setOnline };
}

/** In-memory services. `server` is the mock behind `http`; an unmocked request gets a 404. */
export function createTestServices() {
  const http = createHttpClient('');
  const openBrowser = jest.fn(async (_url: string) => {});
  const services = {
    http,
    billing: createServerBilling(http, openBrowser),
    keychain: createMemoryStorage(),
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    network: createTestNetwork(),
    clipboard: { setText: jest.fn(async (_text: string) => {}) },
    haptics: { trigger: jest.fn() },
    shareSheet: { shareFile: jest.fn(async (_file: unknown) => {}) },
    DatePicker: jest.fn((_props: DatePickerProps) => null),
    crashReports: { setUserId: jest.fn(), reportError: jest.fn() },
    ...createCaptureTestServices(),
  } satisfies Services;
  return { ...services, openBrowser, server: new MockAdapter(http) };
}

export type TestServices = ReturnType<typeof createTestServices>;

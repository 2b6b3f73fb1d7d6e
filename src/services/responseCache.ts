import { z } from 'zod';

import { USER_KEY_PREFIX, type KeyValueStorage } from './device';
import { createStoredValue } from './storedValue';

const KEY_PREFIX = `${USER_KEY_PREFIX}responses/`;
/** Increment when a response changes shape incompatibly. */
const FORMAT_VERSION = 1;
export const MAX_RESPONSE_COUNT = 400;

const bodySchema = z.union([z.looseObject({}), z.array(z.unknown())]);

export type ResponseCache = ReturnType<typeof createResponseCache>;

/** Keeps the most recently fetched GET responses, by URL, for offline use. */
export function createResponseCache(storage: KeyValueStorage) {
  const index = createStoredValue(storage, {
    key: `${USER_KEY_PREFIX}responseIndex`,
    version: FORMAT_VERSION,
    schema: z.array(z.string()),
  });
  let lastOperation: Promise<unknown> = Promise.resolve();

  function getEntry(url: string) {
    return createStoredValue<unknown>(storage, {
      key: KEY_PREFIX + url,
      version: FORMAT_VERSION,
      schema: bodySchema,
    });
  }

  /** Serializes read-modify-write operations on the index. */
  function enqueue<Result>(
    operation: (urls: string[]) => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(async () =>
      operation((await index.read()) ?? []),
    );
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function removeEntries(urls: string[]) {
    await Promise.all(urls.map(url => getEntry(url).remove()));
  }

  return {
    read: (url: string) => enqueue(() => getEntry(url).read()),

    write: (url: string, body: unknown) =>
      enqueue(async urls => {
        const newestFirst = [url, ...urls.filter(other => other !== url)];
        await removeEntries(newestFirst.slice(MAX_RESPONSE_COUNT));
        await index.write(newestFirst.slice(0, MAX_RESPONSE_COUNT));
        await getEntry(url).write(body);
      }),

    /** Removes each response whose body contains `id`. */
    removeContaining: (id: string) =>
      enqueue(async urls => {
        const bodies = await Promise.all(
          urls.map(url => storage.get(KEY_PREFIX + url)),
        );
        await removeEntries(
          urls.filter((_, urlIndex) => bodies[urlIndex]?.includes(id)),
        );
      }),

    clear: () =>
      enqueue(async urls => {
        await removeEntries(urls);
        await index.remove();
      }),
  };
}

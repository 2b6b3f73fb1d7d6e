import { createMemoryStorage } from '../../jest/services';
import { createResponseCache, MAX_RESPONSE_COUNT } from './responseCache';

test('evicts only the oldest response when full', async () => {
  const cache = createResponseCache(createMemoryStorage());

  await Promise.all(
    Array.from({ length: MAX_RESPONSE_COUNT + 1 }, (_, index) =>
      cache.write(`/${index}`, { index }),
    ),
  );

  expect([await cache.read('/0'), await cache.read('/1')]).toEqual([
    null,
    { index: 1 },
  ]);
});

test('removes only the responses that contain an id', async () => {
  const cache = createResponseCache(createMemoryStorage());
  await cache.write('/first', { items: [{ id: 'deleted-note' }] });
  await cache.write('/second', { items: [] });

  await cache.removeContaining('deleted-note');

  expect([await cache.read('/first'), await cache.read('/second')]).toEqual([
    null,
    { items: [] },
  ]);
});

test('clear also removes a write that was still pending', async () => {
  const storage = createMemoryStorage();
  const cache = createResponseCache(storage);

  cache.write('/album', { noteCount: 1 });
  await cache.clear();

  expect(await storage.listKeys()).toEqual([]);
});

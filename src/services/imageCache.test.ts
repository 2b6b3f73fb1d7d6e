import { createMemoryFiles } from '../../jest/services';
import type { FilePath } from './files';
import { createImageCache, MAX_CACHE_BYTES } from './imageCache';

function createCache() {
  const files = createMemoryFiles();
  const download = jest.fn((url: string, path: FilePath) =>
    files.writeBase64(path, url),
  );
  return { files, download, cache: createImageCache(files, download) };
}

test('concurrent loads share one download', async () => {
  const { cache, download } = createCache();

  await Promise.all([cache.load('key'), cache.load('key')]);

  expect(download).toHaveBeenCalledTimes(1);
});

test('a cached image is not downloaded again', async () => {
  const { cache, download } = createCache();
  await cache.load('key');

  await cache.load('key');

  expect(download).toHaveBeenCalledTimes(1);
});

test('a failed download is attempted again on the next load', async () => {
  const { cache, download, files } = createCache();
  download.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(cache.load('key')).rejects.toThrow();

  const path = await cache.load('key');

  expect(await files.exists(path)).toBe(true);
});

test('trim removes the oldest image above the size limit', async () => {
  const { cache, files } = createCache();
  const paths = [await cache.load('old'), await cache.load('new')];
  files.list = async () =>
    paths.map((path, index) => ({
      path,
      sizeBytes: MAX_CACHE_BYTES,
      modifiedAtMs: index,
    }));

  await cache.trim();

  expect(await Promise.all(paths.map(files.exists))).toEqual([false, true]);
});

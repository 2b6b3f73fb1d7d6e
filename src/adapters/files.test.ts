import RNFS from 'react-native-fs';

import { files } from './files';

const IMAGE_URL = 'https://api.test/images/a';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => false,
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  downloadFile: jest.fn(),
}));

function mockDownloadStatus(statusCode: number) {
  jest.mocked(RNFS.downloadFile).mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({ jobId: 1, statusCode, bytesWritten: 0 }),
  });
}

beforeEach(() => jest.clearAllMocks());

test('moves a complete download to its path', async () => {
  mockDownloadStatus(200);

  await files.download(IMAGE_URL, {}, 'cache/a.jpg');

  expect(RNFS.moveFile).toHaveBeenCalledWith(
    '/caches/a.jpg.partial',
    '/caches/a.jpg',
  );
});

test('writes no file for an error response', async () => {
  mockDownloadStatus(404);

  await files.download(IMAGE_URL, {}, 'cache/a.jpg');

  expect(RNFS.moveFile).not.toHaveBeenCalled();
});

test('rejects a download that iOS suspends for resumption', async () => {
  jest.mocked(RNFS.downloadFile).mockImplementation(({ resumable }) => {
    resumable?.();
    return { jobId: 1, promise: new Promise(() => {}) };
  });

  const download = files.download(IMAGE_URL, {}, 'cache/a.jpg');

  await expect(download).rejects.toThrow('interrupted');
});

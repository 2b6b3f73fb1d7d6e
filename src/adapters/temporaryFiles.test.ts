import RNFS from 'react-native-fs';

import { temporaryFiles } from './temporaryFiles';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/var/app/Library/Caches',
  TemporaryDirectoryPath: '/private/var/app/tmp/',
  exists: async () => true,
  unlink: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  '/var/app/Library/Caches/a.jpg',
  '/var/app/tmp/a.jpg',
  '/private/var/app/tmp/a.jpg',
])('removes %s', async path => {
  await temporaryFiles.remove(`file://${path}`);

  expect(RNFS.unlink).toHaveBeenCalledWith(path);
});

it.each(['file:///storage/DCIM/a.jpg', 'content://media/picker/1'])(
  "keeps the user's original %s",
  async uri => {
    await temporaryFiles.remove(uri);

    expect(RNFS.unlink).not.toHaveBeenCalled();
  },
);

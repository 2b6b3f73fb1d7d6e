import { launchImageLibrary } from 'react-native-image-picker';

import { photoLibrary } from './photoLibrary';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
const launch = jest.mocked(launchImageLibrary);

it('asks for photos in a compatible format', async () => {
  launch.mockResolvedValue({ didCancel: true });

  await photoLibrary.pickPhotos(2);

  expect(launch).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 2,
    assetRepresentationMode: 'compatible',
  });
});

it('returns at most maxCount photos', async () => {
  launch.mockResolvedValue({
    assets: [{ uri: 'file:///1.jpg' }, { uri: 'file:///2.jpg' }],
  });

  expect(await photoLibrary.pickPhotos(1)).toEqual({
    status: 'picked',
    uris: ['file:///1.jpg'],
  });
});

it.each([
  ['canceled', { didCancel: true }],
  ['denied', { errorCode: 'permission' }],
] as const)('reports the status %s', async (status, response) => {
  launch.mockResolvedValue(response);

  expect(await photoLibrary.pickPhotos(2)).toEqual({ status });
});

it('rejects on any other error', async () => {
  launch.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(photoLibrary.pickPhotos(2)).rejects.toThrow(
    'Unsupported file type',
  );
});

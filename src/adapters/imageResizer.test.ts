import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
const createResizedImage = jest.mocked(NativeImageResizer.createResizedImage);

const OPTIONS = { maxEdgePx: 2400, quality: 88, rotation: 270 };

beforeEach(() => {
  createResizedImage.mockResolvedValue({
    uri: 'file:///out.jpg',
    path: '/out.jpg',
    name: 'out.jpg',
    size: 1000,
    width: 2400,
    height: 1800,
  });
});

it('requests a JPEG without metadata that is never scaled up', async () => {
  await imageResizer.resize('file:///in.heic', OPTIONS);

  expect(createResizedImage).toHaveBeenLastCalledWith(
    'file:///in.heic',
    2400,
    2400,
    'JPEG',
    88,
    270,
    undefined,
    false,
    {
      mode: 'contain',
      onlyScaleDown: true,
    },
  );
});

it('returns the URI, the dimensions and the file size', async () => {
  const image = await imageResizer.resize('file:///in.heic', OPTIONS);

  expect(image).toEqual({
    uri: 'file:///out.jpg',
    width: 2400,
    height: 1800,
    sizeBytes: 1000,
  });
});

import { createTestServices } from '../../../jest/services';
import { MAX_PHOTO_BYTES, getPhotoPath, storePhoto } from './scanPhoto';

const SOURCE_URI = 'file:///source.heic';
const OVERSIZED_IMAGE = {
  uri: 'file:///large.jpg',
  width: 2400,
  height: 1800,
  sizeBytes: MAX_PHOTO_BYTES + 1,
};

it('stores the re-encoded photo in the documents directory', async () => {
  const services = createTestServices();

  const path = getPhotoPath(await storePhoto(services, SOURCE_URI));

  expect(path).toMatch(/^documents\//);
  expect(await services.files.readBase64(path)).toBe(`${SOURCE_URI}.resized`);
});

it.each([
  [0, 0],
  [90, 270],
  [-90, 90],
] as const)(
  'undoes a content rotation of %i degrees by rotating %i degrees',
  async (rotation, expected) => {
    const services = createTestServices();

    await storePhoto(services, SOURCE_URI, rotation);

    expect(services.imageResizer.resize.mock.calls[0]?.[1]).toMatchObject({
      maxEdgePx: 2400,
      rotation: expected,
    });
  },
);

it('lowers the quality until the photo fits the size limit', async () => {
  const services = createTestServices();
  services.imageResizer.resize.mockResolvedValueOnce(OVERSIZED_IMAGE);

  await storePhoto(services, SOURCE_URI);

  expect(
    services.imageResizer.resize.mock.calls.map(([, { quality }]) => quality),
  ).toEqual([88, 72]);
});

it('rejects a photo that exceeds the size limit at every quality', async () => {
  const services = createTestServices();
  services.imageResizer.resize.mockResolvedValue(OVERSIZED_IMAGE);

  await expect(storePhoto(services, SOURCE_URI)).rejects.toThrow(
    'exceeds 4000000 bytes',
  );
});

it('removes the source, which may hold a location', async () => {
  const services = createTestServices();

  await storePhoto(services, SOURCE_URI);

  expect(services.temporaryFiles.remove).toHaveBeenCalledWith(SOURCE_URI);
});

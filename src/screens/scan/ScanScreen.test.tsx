import { screen, waitFor } from '@testing-library/react-native';

import { createNote } from '../../../dev/fixtures/notes';
import { pressButton } from '../../../jest/render';
import { createStoredPhoto, storeScan } from '../../../jest/scans';
import {
  getUploadedForm,
  renderCamera,
  setUpScanServices,
} from '../../../jest/scanScreen';
import type { TestServices } from '../../../jest/services';
import { PHOTO_DIRECTORY } from '../../services/scans/scanPhoto';

let services: TestServices;

beforeEach(async () => {
  services = await setUpScanServices();
});

/** The source URIs of the uploaded photos, front first. */
async function getUploadedSources(createUploadPart: jest.SpyInstance) {
  await getUploadedForm(services);
  return Promise.all(
    createUploadPart.mock.calls.map(([path]) =>
      services.files.readBase64(path),
    ),
  );
}

describe('flow', () => {
  it('uploads the front alone after Skip, and closes', async () => {
    const { isClosed } = await renderCamera(services);

    await pressButton('Capture front');
    await pressButton('Skip');

    expect(Object.keys(await getUploadedForm(services))).toEqual([
      'id',
      'front',
      'frontGuideFrame',
    ]);
    await waitFor(() => expect(isClosed()).toBe(true));
  });

  it('uploads both sides after Add back', async () => {
    await renderCamera(services);

    await pressButton('Capture front');
    await pressButton('Add back (optional)');
    await pressButton('Capture back');
    await pressButton('Identify note');

    expect(await getUploadedForm(services)).toHaveProperty('backGuideFrame');
  });

  it('uploads the retaken photo', async () => {
    const createUploadPart = jest.spyOn(services.files, 'createUploadPart');
    await renderCamera(services);
    await pressButton('Capture front');
    services.camera.capturePhoto.mockResolvedValue('second');

    await pressButton('Retake front');
    await pressButton('Capture front');
    await pressButton('Skip');

    expect(await getUploadedSources(createUploadPart)).toEqual([
      'second.resized',
    ]);
  });

  it('swaps two library photos', async () => {
    const createUploadPart = jest.spyOn(services.files, 'createUploadPart');
    services.photoLibrary.pickPhotos.mockResolvedValue({
      status: 'picked',
      uris: ['first', 'second'],
    });
    await renderCamera(services);

    await pressButton('Library');
    await pressButton('Swap sides');
    await pressButton('Identify note');

    expect(await getUploadedSources(createUploadPart)).toEqual([
      'second.resized',
      'first.resized',
    ]);
  });

  it('returns from the back to the review without losing the front', async () => {
    await renderCamera(services);
    await pressButton('Capture front');
    await pressButton('Add back (optional)');

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'Retake front' }),
    ).toBeOnTheScreen();
  });

  it('asks before discarding a photo', async () => {
    const { isClosed } = await renderCamera(services);
    await pressButton('Capture front');
    await screen.findByRole('button', { name: 'Skip' });

    await pressButton('Close');
    const wasClosedBeforeAnswer = isClosed();
    await pressButton('Discard');

    expect([wasClosedBeforeAnswer, isClosed()]).toEqual([false, true]);
  });

  it("removes a discarded draft's photo, and no other draft's", async () => {
    await renderCamera(services);
    await pressButton('Capture front');
    await createStoredPhoto(services, 'other-draft.jpg');

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(async () =>
      expect(await services.files.list(PHOTO_DIRECTORY)).toMatchObject([
        { path: `${PHOTO_DIRECTORY}/other-draft.jpg` },
      ]),
    );
  });

  it("sends only a back to the note in the Report's Add back mode", async () => {
    await renderCamera(services, { noteId: 'note-1' });

    await pressButton('Capture back');
    await pressButton('Add to report');

    expect(Object.keys(await getUploadedForm(services))).toEqual([
      'back',
      'backGuideFrame',
    ]);
    expect(services.server.history.post[0]?.url).toBe('/notes/note-1/back');
  });

  it.each([
    [false, 'Uses no scan'],
    [true, '3 scans left today'],
  ])(
    'in Add back mode with analysisUsesScan %s, says "%s"',
    async (analysisUsesScan, expectedText) => {
      services.server
        .onGet('/notes/note-1')
        .reply(200, createNote({ analysisUsesScan }));

      await renderCamera(services, { noteId: 'note-1' });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('discards the failed scan that a retake replaces', async () => {
    await renderCamera(services, { replacedScanId: 'scan-1' });

    await pressButton('Capture front');
    await pressButton('Skip');

    await waitFor(() =>
      expect(services.server.history.delete).toMatchObject([
        { url: '/scans/scan-1' },
      ]),
    );
  });

  it('counts a queued scan against the scans left', async () => {
    await storeScan(services, {
      status: 'queued',
      failureCount: 1,
      notBeforeMs: Date.now() + 3_600_000,
    });

    await renderCamera(services);

    expect(await screen.findByText('2 scans left today')).toBeOnTheScreen();
  });
});

describe('problems', () => {
  it('reports a failed capture', async () => {
    services.camera.capturePhoto.mockRejectedValue(new Error('Capture failed'));
    await renderCamera(services);

    await pressButton('Capture front');

    expect(await screen.findByText('That photo didn’t work')).toBeOnTheScreen();
  });

  it('reports an unreadable library image', async () => {
    services.photoLibrary.pickPhotos.mockResolvedValue({
      status: 'picked',
      uris: ['damaged'],
    });
    services.imageResizer.resize.mockRejectedValue(
      new Error('Error decoding image file'),
    );
    await renderCamera(services);

    await pressButton('Library');

    expect(await screen.findByText('Can’t open that photo')).toBeOnTheScreen();
  });

  it('keeps the camera usable when the library is denied', async () => {
    services.photoLibrary.pickPhotos.mockResolvedValue({ status: 'denied' });
    await renderCamera(services);

    await pressButton('Library');
    await pressButton('Not now');
    await pressButton('Capture front');

    expect(
      await screen.findByRole('button', { name: 'Skip' }),
    ).toBeOnTheScreen();
  });

  it('keeps the photo when a full disk prevents saving the scan', async () => {
    await renderCamera(services);
    await pressButton('Capture front');
    jest
      .spyOn(services.storage, 'set')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    services.temporaryFiles.getFreeBytes.mockResolvedValue(0);

    await pressButton('Skip');
    await screen.findByText('Your phone is full');
    await pressButton('OK');

    expect(
      screen.getByRole('button', { name: 'Retake front' }),
    ).toBeOnTheScreen();
  });
});

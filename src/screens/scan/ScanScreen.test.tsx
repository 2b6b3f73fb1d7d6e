import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { createAccount } from '../../../dev/fixtures/account';
import { pressButton, renderScreen } from '../../../jest/render';
import {
  acceptUploads,
  createStoredPhoto,
  readForm,
  setAppState,
  storeScan,
} from '../../../jest/scans';
import { createTestServices, type TestServices } from '../../../jest/services';
import type { ScanParams } from '../../navigation/scanRoutes';
import { PHOTO_DIRECTORY } from '../../services/scans/scanPhoto';
import { ScanScreen } from './ScanScreen';

const PREVIEW_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
const AREA_LAYOUT = { x: 0, y: 100, width: 390, height: 600 };

let services: TestServices;

function renderScanScreen(params?: ScanParams) {
  return renderScreen<'Scan'>(ScanScreen, { services, params });
}

async function renderCamera(params?: ScanParams) {
  const result = renderScanScreen(params);
  fireEvent(await screen.findByTestId('viewfinder'), 'layout', {
    nativeEvent: { layout: PREVIEW_LAYOUT },
  });
  fireEvent(screen.getByTestId('frame-area'), 'layout', {
    nativeEvent: { layout: AREA_LAYOUT },
  });
  return result;
}

async function getUploadedForm() {
  await waitFor(() => expect(services.server.history.post).toHaveLength(1));
  return readForm(services.server.history.post[0]!);
}

/** The source URIs of the uploaded photos, front first. */
async function getUploadedSources(createUploadPart: jest.SpyInstance) {
  await getUploadedForm();
  return Promise.all(
    createUploadPart.mock.calls.map(([path]) =>
      services.files.readBase64(path),
    ),
  );
}

beforeEach(async () => {
  await setAppState('active');
  services = createTestServices();
  services.server.onGet('/account').reply(200, createAccount());
  acceptUploads(services);
});

describe('flow', () => {
  it('uploads the front alone after Skip, and closes', async () => {
    const { isClosed } = await renderCamera();

    await pressButton('Capture front');
    await pressButton('Skip');

    expect(Object.keys(await getUploadedForm())).toEqual([
      'id',
      'front',
      'frontGuideFrame',
    ]);
    await waitFor(() => expect(isClosed()).toBe(true));
  });

  it('uploads both sides after Add back', async () => {
    await renderCamera();

    await pressButton('Capture front');
    await pressButton('Add back (optional)');
    await pressButton('Capture back');
    await pressButton('Identify note');

    expect(await getUploadedForm()).toHaveProperty('backGuideFrame');
  });

  it('uploads the retaken photo', async () => {
    const createUploadPart = jest.spyOn(services.files, 'createUploadPart');
    await renderCamera();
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
    await renderCamera();

    await pressButton('Library');
    await pressButton('Swap sides');
    await pressButton('Identify note');

    expect(await getUploadedSources(createUploadPart)).toEqual([
      'second.resized',
      'first.resized',
    ]);
  });

  it('returns from the back to the review without losing the front', async () => {
    await renderCamera();
    await pressButton('Capture front');
    await pressButton('Add back (optional)');

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'Retake front' }),
    ).toBeOnTheScreen();
  });

  it('asks before discarding a photo', async () => {
    const { isClosed } = await renderCamera();
    await pressButton('Capture front');
    await screen.findByRole('button', { name: 'Skip' });

    await pressButton('Close');
    const wasClosedBeforeAnswer = isClosed();
    await pressButton('Discard');

    expect([wasClosedBeforeAnswer, isClosed()]).toEqual([false, true]);
  });

  it("removes a discarded draft's photo, and no other draft's", async () => {
    await renderCamera();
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
    await renderCamera({ noteId: 'note-1' });

    await pressButton('Capture back');
    await pressButton('Add to report');

    expect(Object.keys(await getUploadedForm())).toEqual([
      'back',
      'backGuideFrame',
    ]);
    expect(services.server.history.post[0]?.url).toBe('/notes/note-1/back');
  });

  it('discards the failed scan that a retake replaces', async () => {
    await renderCamera({ replacedScanId: 'scan-1' });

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

    await renderCamera();

    expect(await screen.findByText('2 scans left today')).toBeOnTheScreen();
  });
});

describe('camera controls', () => {
  it('rotates the photo by the rotation that Rotate chose', async () => {
    await renderCamera();

    await pressButton('Rotate frame');
    await pressButton('Capture front');

    expect(services.imageResizer.resize.mock.lastCall?.[1].rotation).toBe(270);
  });

  it('turns the torch on', async () => {
    await renderCamera();

    await pressButton('Turn the light on');

    expect(services.camera.getPreviewProps().isTorchOn).toBe(true);
  });

  it("focuses at the tapped point, in the preview's coordinates", async () => {
    await renderCamera();

    act(() =>
      fireGestureHandler(getByGestureTestId('focus-tap'), [
        { state: State.ACTIVE, x: 50, y: 200 },
      ]),
    );

    expect(services.camera.focusAt).toHaveBeenCalledWith({ x: 50, y: 300 });
    expect(screen.getByTestId('focus-indicator')).toBeOnTheScreen();
  });

  it('limits the zoom of a pinch', async () => {
    await renderCamera();

    act(() =>
      fireGestureHandler(getByGestureTestId('zoom-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 9 },
        { scale: 9 },
      ]),
    );

    expect(services.camera.getPreviewProps().zoom).toBe(4);
  });

  it('stops the camera during the review', async () => {
    await renderCamera();

    await pressButton('Capture front');

    await waitFor(() =>
      expect(services.camera.getPreviewProps().isActive).toBe(false),
    );
  });

  it('stops the camera while the library is open', async () => {
    services.photoLibrary.pickPhotos.mockReturnValue(new Promise(() => {}));
    await renderCamera();

    await pressButton('Library');

    expect(services.camera.getPreviewProps().isActive).toBe(false);
  });

  it('disables the shutter while the camera is stopped', async () => {
    await renderCamera();

    act(() => services.camera.getPreviewProps().onStopped());

    expect(
      screen.getByRole('button', { name: 'Capture front' }),
    ).toBeDisabled();
  });

  it('stops the camera in the background', async () => {
    await renderCamera();

    await setAppState('background');

    expect(services.camera.getPreviewProps().isActive).toBe(false);
  });
});

describe('camera access', () => {
  it('explains the camera before the system prompt', async () => {
    services.camera.getAccess.mockResolvedValueOnce('undetermined');
    renderScanScreen();

    await pressButton('Continue');

    expect(services.camera.requestPermission).toHaveBeenCalledTimes(1);
    expect(
      await screen.findByRole('button', { name: 'Capture front' }),
    ).toBeOnTheScreen();
  });

  it('opens the system settings when denied', async () => {
    services.camera.getAccess.mockResolvedValue('denied');
    renderScanScreen();

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('recovers on return from the system settings', async () => {
    services.camera.getAccess.mockResolvedValueOnce('denied');
    renderScanScreen();
    await screen.findByText('Camera access is off');

    await setAppState('background');
    await setAppState('active');

    expect(
      await screen.findByRole('button', { name: 'Capture front' }),
    ).toBeOnTheScreen();
  });

  it.each(['denied', 'unavailable'] as const)(
    'scans from the library when the camera is %s',
    async access => {
      services.camera.getAccess.mockResolvedValue(access);
      services.photoLibrary.pickPhotos.mockResolvedValue({
        status: 'picked',
        uris: ['photo'],
      });
      renderScanScreen();

      await pressButton('Library');
      await pressButton('Skip');

      expect(Object.keys(await getUploadedForm())).toEqual(['id', 'front']);
    },
  );

  it('restarts the camera after a session error', async () => {
    await renderCamera();
    act(() =>
      services.camera.getPreviewProps().onError(new Error('Camera is in use')),
    );

    await pressButton('Try again');

    expect(
      await screen.findByRole('button', { name: 'Capture front' }),
    ).toBeOnTheScreen();
  });
});

describe('problems', () => {
  it('reports a failed capture', async () => {
    services.camera.capturePhoto.mockRejectedValue(new Error('Capture failed'));
    await renderCamera();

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
    await renderCamera();

    await pressButton('Library');

    expect(await screen.findByText('Can’t open that photo')).toBeOnTheScreen();
  });

  it('keeps the camera usable when the library is denied', async () => {
    services.photoLibrary.pickPhotos.mockResolvedValue({ status: 'denied' });
    await renderCamera();

    await pressButton('Library');
    await pressButton('Not now');
    await pressButton('Capture front');

    expect(
      await screen.findByRole('button', { name: 'Skip' }),
    ).toBeOnTheScreen();
  });

  it('keeps the photo when a full disk prevents saving the scan', async () => {
    await renderCamera();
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

import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '../../../jest/render';
import { setAppState } from '../../../jest/scans';
import {
  getUploadedForm,
  renderCamera,
  renderScanScreen,
  setUpScanServices,
} from '../../../jest/scanScreen';
import type { TestServices } from '../../../jest/services';

let services: TestServices;

beforeEach(async () => {
  services = await setUpScanServices();
});

describe('camera controls', () => {
  it('rotates the photo by the rotation that Rotate chose', async () => {
    await renderCamera(services);

    await pressButton('Rotate frame');
    await pressButton('Capture front');

    expect(services.imageResizer.resize.mock.lastCall?.[1].rotation).toBe(270);
  });

  it('turns the torch on', async () => {
    await renderCamera(services);

    await pressButton('Turn the light on');

    expect(services.camera.getPreviewProps().isTorchOn).toBe(true);
  });

  it("focuses at the tapped point, in the preview's coordinates", async () => {
    await renderCamera(services);

    act(() =>
      fireGestureHandler(getByGestureTestId('focus-tap'), [
        { state: State.ACTIVE, x: 50, y: 200 },
      ]),
    );

    expect(services.camera.focusAt).toHaveBeenCalledWith({ x: 50, y: 300 });
    expect(screen.getByTestId('focus-indicator')).toBeOnTheScreen();
  });

  it('limits the zoom of a pinch', async () => {
    await renderCamera(services);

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
    await renderCamera(services);

    await pressButton('Capture front');

    await waitFor(() =>
      expect(services.camera.getPreviewProps().isActive).toBe(false),
    );
  });

  it('stops the camera while the library is open', async () => {
    services.photoLibrary.pickPhotos.mockReturnValue(new Promise(() => {}));
    await renderCamera(services);

    await pressButton('Library');

    expect(services.camera.getPreviewProps().isActive).toBe(false);
  });

  it('disables the shutter while the camera is stopped', async () => {
    await renderCamera(services);

    act(() => services.camera.getPreviewProps().onStopped());

    expect(
      screen.getByRole('button', { name: 'Capture front' }),
    ).toBeDisabled();
  });

  it('stops the camera in the background', async () => {
    await renderCamera(services);

    await setAppState('background');

    expect(services.camera.getPreviewProps().isActive).toBe(false);
  });
});

describe('camera access', () => {
  it('explains the camera before the system prompt', async () => {
    services.camera.getAccess.mockResolvedValueOnce('undetermined');
    renderScanScreen(services);

    await pressButton('Continue');

    expect(services.camera.requestPermission).toHaveBeenCalledTimes(1);
    expect(
      await screen.findByRole('button', { name: 'Capture front' }),
    ).toBeOnTheScreen();
  });

  it('opens the system settings when denied', async () => {
    services.camera.getAccess.mockResolvedValue('denied');
    renderScanScreen(services);

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('recovers on return from the system settings', async () => {
    services.camera.getAccess.mockResolvedValueOnce('denied');
    renderScanScreen(services);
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
      renderScanScreen(services);

      await pressButton('Library');
      await pressButton('Skip');

      expect(Object.keys(await getUploadedForm(services))).toEqual([
        'id',
        'front',
      ]);
    },
  );

  it('restarts the camera after a session error', async () => {
    await renderCamera(services);
    act(() =>
      services.camera.getPreviewProps().onError(new Error('Camera is in use')),
    );

    await pressButton('Try again');

    expect(
      await screen.findByRole('button', { name: 'Capture front' }),
    ).toBeOnTheScreen();
  });
});

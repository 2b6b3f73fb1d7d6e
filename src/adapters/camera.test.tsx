import { act, render } from '@testing-library/react-native';
import {
  createRef,
  useImperativeHandle as mockUseImperativeHandle,
} from 'react';
import { Platform } from 'react-native';
import type {
  CameraDevice,
  CameraOrientation,
  CameraPhotoOutput,
  CameraRef,
  CameraViewProps,
  OrientationSource,
  PermissionStatus,
} from 'react-native-vision-camera';

import type { CameraHandle, CameraPreviewProps } from '../services/camera';
import { camera } from './camera';

const SINGLE_LENS_DEVICE: Partial<CameraDevice> = {
  physicalDevices: [],
  zoomLensSwitchFactors: [],
  maxZoom: 10,
  hasTorch: true,
  supportsFocusMetering: true,
};
const DUAL_LENS_DEVICE: Partial<CameraDevice> = {
  ...SINGLE_LENS_DEVICE,
  physicalDevices: [
    { type: 'ultra-wide-angle' },
    { type: 'wide-angle' },
  ] as CameraDevice[],
  zoomLensSwitchFactors: [2],
};

// The mock is typed with the library's declarations, so a changed API fails the type check.
let mockDevice: Partial<CameraDevice> | undefined;
let mockPermission: PermissionStatus;
let mockOrientations: Partial<Record<OrientationSource, CameraOrientation>>;
let mockViewProps: CameraViewProps;
const mockFocusTo: CameraRef['focusTo'] = jest.fn();
const mockUsePhotoOutput = jest.fn(
  (): Partial<CameraPhotoOutput> => ({
    capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }),
  }),
);

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    get cameraPermissionStatus() {
      return mockPermission;
    },
  },
  getDefaultCameraDevice: async () => mockDevice,
  useCameraDevice: () => mockDevice,
  useOrientation: (source: OrientationSource) => mockOrientations[source],
  usePhotoOutput: (...options: []) => mockUsePhotoOutput(...options),
  Camera(props: CameraViewProps) {
    mockViewProps = props;
    mockUseImperativeHandle(
      props.ref,
      () => ({ focusTo: mockFocusTo } as CameraRef),
    );
    return null;
  },
}));

function renderPreview(overrides: Partial<CameraPreviewProps> = {}) {
  const ref = createRef<CameraHandle>();
  const handlers = {
    onStarted: jest.fn(),
    onStopped: jest.fn(),
    onRotationChange: jest.fn(),
    onError: jest.fn(),
  };
  render(
    <camera.Preview
      ref={ref}
      isActive
      isTorchOn={false}
      zoom={1}
      {...handlers}
      {...overrides}
    />,
  );
  act(() => mockViewProps.onStarted?.());
  return { handle: ref.current!, ...handlers };
}

beforeEach(() => {
  Platform.OS = 'ios';
  mockDevice = SINGLE_LENS_DEVICE;
  mockPermission = 'authorized';
  mockOrientations = { device: 'up', interface: 'up' };
});

describe('access', () => {
  it.each([
    ['authorized', 'granted'],
    ['not-determined', 'undetermined'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ] as const)('maps the permission %s to %s', async (permission, expected) => {
    mockPermission = permission;

    expect(await camera.getAccess()).toBe(expected);
  });

  it('is unavailable without a back camera', async () => {
    mockDevice = undefined;

    expect(await camera.getAccess()).toBe('unavailable');
  });
});

describe('rotation', () => {
  it.each([
    ['ios', 'right', -90],
    ['ios', 'left', 90],
    ['android', 'left', -90],
    ['android', 'right', 90],
    ['android', 'up', 0],
  ] as const)(
    'on %s, maps the orientation %s to %i degrees',
    (platform, orientation, expected) => {
      Platform.OS = platform;
      mockOrientations.device = orientation;

      const { onRotationChange } = renderPreview();

      expect(onRotationChange).toHaveBeenCalledWith(expected);
    },
  );

  it.each([
    ['flat', undefined],
    ['tilted past flat', 'down'],
  ] as const)('is not reported while the phone is %s', (_, orientation) => {
    mockOrientations.device = orientation;

    const { onRotationChange } = renderPreview();

    expect(onRotationChange).not.toHaveBeenCalled();
  });

  it('is zero on a tablet whose interface has rotated with it', () => {
    mockOrientations = { device: 'left', interface: 'left' };

    const { onRotationChange } = renderPreview();

    expect(onRotationChange).toHaveBeenCalledWith(0);
  });
});

describe('capture', () => {
  it('requests a JPEG aligned with the screen', () => {
    renderPreview();

    expect(mockUsePhotoOutput).toHaveBeenLastCalledWith({
      containerFormat: 'jpeg',
    });
    expect(mockViewProps.orientationSource).toBe('interface');
  });

  it('returns a file URI', async () => {
    const { handle } = renderPreview();

    expect(await handle.capturePhoto()).toBe('file:///tmp/photo.jpg');
  });
});

describe('controls', () => {
  it('focuses at a point of the preview', async () => {
    const { handle } = renderPreview();

    await handle.focusAt({ x: 120, y: 300 });

    expect(mockFocusTo).toHaveBeenCalledWith({ x: 120, y: 300 });
  });

  it.each([
    ['ios', 2],
    ['android', 1],
  ] as const)(
    'on %s, starts a dual-lens device on its wide-angle lens',
    (platform, expected) => {
      Platform.OS = platform;
      mockDevice = DUAL_LENS_DEVICE;

      renderPreview();

      expect(mockViewProps.zoom).toBe(expected);
    },
  );

  it('reports the maximum zoom relative to the wide-angle lens', () => {
    mockDevice = DUAL_LENS_DEVICE;

    const { onStarted } = renderPreview();

    expect(onStarted).toHaveBeenCalledWith({
      hasTorch: true,
      canFocus: true,
      maxZoom: 5,
    });
  });

  it('turns the torch on', () => {
    renderPreview({ isTorchOn: true });

    expect(mockViewProps.torchMode).toBe('on');
  });

  it('withholds torch and zoom from a stopped Android camera, which resets both', () => {
    Platform.OS = 'android';
    renderPreview({ isTorchOn: true, zoom: 2 });

    act(() => mockViewProps.onStopped?.());

    expect(mockViewProps).toMatchObject({
      torchMode: undefined,
      zoom: undefined,
    });
  });

  it('sets no torch mode on a device without a torch', () => {
    mockDevice = { ...SINGLE_LENS_DEVICE, hasTorch: false };

    renderPreview({ isTorchOn: true });

    expect(mockViewProps.torchMode).toBeUndefined();
  });

  it('reports session errors, but not a superseded zoom request', () => {
    const { onError } = renderPreview();
    const sessionError = new Error('Camera is in use');

    mockViewProps.onError?.(
      new Error(
        'androidx.camera.core.CameraControl$OperationCanceledException',
      ),
    );
    mockViewProps.onError?.(sessionError);

    expect(onError.mock.calls).toEqual([[sessionError]]);
  });
});

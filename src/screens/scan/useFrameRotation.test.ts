import { act, renderHook } from '@testing-library/react-native';

import type { Rotation } from '../../services/camera';
import { ROTATION_DEBOUNCE_MS, useFrameRotation } from './useFrameRotation';

function renderRotation() {
  const { result } = renderHook(useFrameRotation);
  return {
    getRotation: () => result.current.rotation,
    pressRotate: () => act(() => result.current.toggleRotation()),
    turnDevice(rotation: Rotation, durationMs = ROTATION_DEBOUNCE_MS) {
      act(() => result.current.setDeviceRotation(rotation));
      act(() => jest.advanceTimersByTime(durationMs));
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('follows the device', () => {
  const { getRotation, turnDevice } = renderRotation();

  turnDevice(-90);

  expect(getRotation()).toBe(-90);
});

it('ignores a brief tilt', () => {
  const { getRotation, turnDevice } = renderRotation();

  turnDevice(90, ROTATION_DEBOUNCE_MS - 1);

  expect(getRotation()).toBe(0);
});

it('keeps the override through a brief tilt', () => {
  const { getRotation, turnDevice, pressRotate } = renderRotation();
  pressRotate();

  turnDevice(-90, ROTATION_DEBOUNCE_MS - 1);
  turnDevice(0);

  expect(getRotation()).toBe(90);
});

it('drops the override when the device is turned', () => {
  const { getRotation, turnDevice, pressRotate } = renderRotation();
  pressRotate();

  turnDevice(-90);

  expect(getRotation()).toBe(-90);
});

it("returns to the device's side after two presses of Rotate", () => {
  const { getRotation, turnDevice, pressRotate } = renderRotation();
  turnDevice(-90);

  pressRotate();
  pressRotate();

  expect(getRotation()).toBe(-90);
});

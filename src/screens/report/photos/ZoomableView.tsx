import { useImperativeHandle, type PropsWithChildren, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../../../theme';
import type { Size } from '../../../utils/geometry';
import { constrainZoom, NO_ZOOM, STEP_SCALE, zoomAt } from './zoom';

const TIMING = { duration: ANIMATION_DURATION_MS };

export interface ZoomControls {
  multiplyScale(factor: number): void;
}

interface Props extends PropsWithChildren {
  viewport: Size;
  /** The size of `children` at scale 1. */
  content: Size;
  ref: Ref<ZoomControls>;
}

/** Centers `children` and lets the user pinch, drag and double-tap them. */
export function ZoomableView({ viewport, content, ref, children }: Props) {
  const zoom = useSharedValue({ ...NO_ZOOM });

  function getZoomAt(scale: number, x: number, y: number) {
    'worklet';
    const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    return {
      ...constrainZoom(zoomAt(zoom.value, scale, focus), content, viewport),
    };
  }

  useImperativeHandle(ref, () => ({
    multiplyScale(factor) {
      const scale = zoom.value.scale * factor;
      zoom.value = withTiming(
        getZoomAt(scale, viewport.width / 2, viewport.height / 2),
        TIMING,
      );
    },
  }));

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.value = getZoomAt(zoom.value.scale * scaleChange, focalX, focalY);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y, scale } = zoom.value;
      const moved = { x: x + changeX, y: y + changeY, scale };
      zoom.value = constrainZoom(moved, content, viewport);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      'worklet';
      const scale = zoom.value.scale > 1 ? 1 : STEP_SCALE;
      zoom.value = withTiming(getZoomAt(scale, x, y), TIMING);
    },
  });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: zoom.value.x },
      { translateY: zoom.value.y },
      { scale: zoom.value.scale },
    ],
  }));

  return (
    <GestureDetector gesture={useSimultaneousGestures(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

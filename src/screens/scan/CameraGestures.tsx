import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../../theme';
import type { Point } from '../../utils/geometry';

const INDICATOR_SIZE = 68;
const INDICATOR_VISIBLE_MS = 1200;

function FocusIndicator({ point }: { point: Point }) {
  const scale = useSharedValue(1.4);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));

  useEffect(() => {
    scale.value = 1.4;
    scale.value = withTiming(1, { duration: ANIMATION_DURATION_MS });
  }, [scale, point]);

  const position = {
    left: point.x - INDICATOR_SIZE / 2,
    top: point.y - INDICATOR_SIZE / 2,
  };
  return (
    <Animated.View
      testID="focus-indicator"
      style={[styles.indicator, position, scaleStyle]}
    >
      <View className="flex-1 items-center justify-center rounded-full border-2 border-gold">
        <View className="h-1.5 w-1.5 rounded-full bg-gold" />
      </View>
    </Animated.View>
  );
}

interface Props {
  canFocus: boolean;
  /** `point` is relative to this component. */
  onFocus: (point: Point) => void;
  /** `scaleChange` is the ratio to the previous call's finger distance. */
  onPinch: (scaleChange: number) => void;
}

/** Fills its parent with a surface for tap to focus and pinch to zoom. */
export function CameraGestures({ canFocus, onFocus, onPinch }: Props) {
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);

  useEffect(() => {
    if (focusPoint) {
      const timer = setTimeout(() => setFocusPoint(null), INDICATOR_VISIBLE_MS);
      return () => clearTimeout(timer);
    }
  }, [focusPoint]);

  const tap = useTapGesture({
    testID: 'focus-tap',
    enabled: canFocus,
    runOnJS: true,
    onActivate: ({ x, y }) => {
      setFocusPoint({ x, y });
      onFocus({ x, y });
    },
  });
  const pinch = usePinchGesture({
    testID: 'zoom-pinch',
    runOnJS: true,
    onUpdate: ({ scaleChange }) => onPinch(scaleChange),
  });

  return (
    <GestureDetector gesture={useCompetingGestures(pinch, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {focusPoint && <FocusIndicator point={focusPoint} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    pointerEvents: 'none',
  },
});

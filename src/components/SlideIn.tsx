import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../theme';

interface Props extends PropsWithChildren {
  distance: number;
}

/** Slides `children` up by `distance` points on mount. Honors Reduce Motion. */
export function SlideIn({ distance, children }: Props) {
  const offset = useSharedValue(distance);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.value }],
  }));

  useEffect(() => {
    offset.value = withTiming(0, { duration: ANIMATION_DURATION_MS });
  }, [offset]);

  return (
    <Animated.View style={[styles.container, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1 } });

import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };

/** Starts at `target` and animates to each new `target` on the UI thread. Honors Reduce Motion. */
export function useAnimatedNumber(target: number): SharedValue<number> {
  const value = useSharedValue(target);
  useEffect(() => {
    value.value = withTiming(target, TIMING);
  }, [value, target]);
  return value;
}

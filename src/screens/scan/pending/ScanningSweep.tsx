import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const SWEEP_DURATION_MS = 900;
const BAND_WIDTH = 14;

/** A band that crosses a thumbnail `width` points wide, as the analysis reports no progress. */
export function ScanningSweep({ width }: { width: number }) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));

  useEffect(() => {
    offset.value = withRepeat(
      withTiming(width - BAND_WIDTH, { duration: SWEEP_DURATION_MS }),
      -1,
      true,
    );
  }, [offset, width]);

  return (
    <Animated.View style={[styles.band, offsetStyle]}>
      <View className="flex-1 items-center">
        <View className="absolute inset-0 bg-accent opacity-30" />
        <View className="w-0.5 flex-1 bg-on-brand" />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, bottom: 0, width: BAND_WIDTH },
});

import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** A gray block, sized by `className`. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`rounded-lg bg-divider ${className}`} />;
}

/** Pulses its Skeleton children and announces them as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.55, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );
  }, [opacity]);

  return (
    <Animated.View style={animatedStyle}>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        className="gap-3"
      >
        {children}
      </View>
    </Animated.View>
  );
}

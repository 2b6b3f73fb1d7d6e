import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { Text } from '../../../components/Text';
import { useTheme, type ColorName } from '../../../theme';

const MAX_SCORE = 100;
/** The highest score that a photo alone can give; the dial has a notch here. */
const MAX_PHOTO_SCORE = 70;
const WIDTH = 124;
const HEIGHT = 110;
const STROKE_WIDTH = 11;
const RADIUS = (WIDTH - STROKE_WIDTH) / 2;
const START_DEGREES = 135;
const SWEEP_DEGREES = 270;
const TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

/** Returns SVG coordinates for `score` at `radius` from the dial's center. */
function getDialPoint(score: number, radius: number): string {
  const degrees = START_DEGREES + (SWEEP_DEGREES * score) / MAX_SCORE;
  const angle = (degrees * Math.PI) / 180;
  const x = WIDTH / 2 + radius * Math.cos(angle);
  const y = WIDTH / 2 + radius * Math.sin(angle);
  return `${x} ${y}`;
}

const DIAL_PATH = [
  `M${getDialPoint(0, RADIUS)}`,
  `A${RADIUS} ${RADIUS} 0 1 1 ${getDialPoint(MAX_SCORE, RADIUS)}`,
].join('');
const NOTCH_PATH = [
  `M${getDialPoint(MAX_PHOTO_SCORE, RADIUS - STROKE_WIDTH)}`,
  `L${getDialPoint(MAX_PHOTO_SCORE, RADIUS + STROKE_WIDTH)}`,
].join('');

export function ScoreGauge({
  score,
  color,
}: {
  score: number;
  color: ColorName;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fraction = useSharedValue(0);

  useEffect(() => {
    fraction.value = withTiming(score / MAX_SCORE, TIMING);
  }, [fraction, score]);

  return (
    <View
      accessible
      role="meter"
      aria-label={t('report.authenticity.gauge')}
      aria-valuemin={0}
      aria-valuemax={MAX_SCORE}
      aria-valuenow={score}
      style={styles.gauge}
    >
      <Canvas style={styles.gauge}>
        <Group style="stroke" strokeWidth={STROKE_WIDTH} strokeCap="round">
          <Path path={DIAL_PATH} color={colors.divider} />
          <Path path={DIAL_PATH} color={colors[color]} end={fraction} />
          <Path path={NOTCH_PATH} color={colors.card} strokeWidth={2} />
        </Group>
      </Canvas>
      <View className="absolute inset-0 items-center justify-center pt-4">
        <Text isNumeric variant="hero" maxFontSizeMultiplier={1.1}>
          {score}
        </Text>
        <Text
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={1.1}
          className="-mt-1"
        >
          {t('report.authenticity.outOf')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ gauge: { width: WIDTH, height: HEIGHT } });

import { Canvas, Fill, Group } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { Text } from '../../components/Text';
import type { Rotation } from '../../services/camera';
import { useTheme } from '../../theme';
import type { Rect } from '../../utils/geometry';
import { FRAME_RADIUS, FrameCorners } from './FrameCorners';
import { rotateSize } from './guideFrameGeometry';
import { useAnimatedNumber } from './useAnimatedNumber';

/** Two lines at this scale fit HINT_CLEARANCE. */
const MAX_HINT_FONT_SCALE = 1.2;

interface Props {
  frame: Rect;
  rotation: Rotation;
  instruction: string;
  tip: string;
}

/** Dims the preview outside `frame`. The cutout, brackets and hints rotate and resize as one. */
export function GuideFrame({ frame, rotation, instruction, tip }: Props) {
  const { colors } = useTheme();
  const uprightSize = rotateSize(frame, rotation);
  const centerX = useAnimatedNumber(frame.x + frame.width / 2);
  const centerY = useAnimatedNumber(frame.y + frame.height / 2);
  const width = useAnimatedNumber(uprightSize.width);
  const height = useAnimatedNumber(uprightSize.height);
  const degrees = useAnimatedNumber(rotation);

  const cutout = useDerivedValue(() => ({
    rect: {
      x: -width.value / 2,
      y: -height.value / 2,
      width: width.value,
      height: height.value,
    },
    rx: FRAME_RADIUS,
    ry: FRAME_RADIUS,
  }));
  const cutoutTransform = useDerivedValue(() => [
    { translateX: centerX.value },
    { translateY: centerY.value },
    { rotate: (degrees.value * Math.PI) / 180 },
  ]);
  const frameStyle = useAnimatedStyle(() => ({
    left: centerX.value - width.value / 2,
    top: centerY.value - height.value / 2,
    width: width.value,
    height: height.value,
    transform: [{ rotate: `${degrees.value}deg` }],
  }));

  return (
    <View className="pointer-events-none absolute inset-0">
      <Canvas style={styles.canvas}>
        <Group transform={cutoutTransform}>
          <Group clip={cutout} invertClip>
            <Fill color={colors['camera-dim']} />
          </Group>
        </Group>
      </Canvas>
      <Animated.View testID="guide-frame" style={[styles.frame, frameStyle]}>
        <FrameCorners />
        <View className="absolute inset-x-0 bottom-full pb-3.5">
          <Text
            role="heading"
            aria-live="polite"
            variant="strong"
            color="on-brand"
            maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
            className="text-center"
          >
            {instruction}
          </Text>
        </View>
        <View className="absolute inset-x-0 top-full pt-3.5">
          <Text
            variant="small"
            color="on-brand"
            maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
            className="text-center"
          >
            {tip}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  frame: { position: 'absolute' },
});

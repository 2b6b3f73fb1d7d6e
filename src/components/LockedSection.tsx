import { useNavigation } from '@react-navigation/native';
import {
  Blur,
  Canvas,
  Group,
  Paint,
  RoundedRect,
} from '@shopify/react-native-skia';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

const ROW_HEIGHT = 44;
const BLUR_RADIUS = 6;
/** Keeps the blur from being clipped at the canvas edge. */
const INSET = BLUR_RADIUS * 2;
const LINE_WIDTH_FRACTIONS = [0.58, 0.46, 0.52];

function PlaceholderRow({ index, width }: { index: number; width: number }) {
  const { colors } = useTheme();
  const y = INSET + index * ROW_HEIGHT;
  const lineWidth =
    width * LINE_WIDTH_FRACTIONS[index % LINE_WIDTH_FRACTIONS.length];
  return (
    <Group opacity={0.35}>
      <RoundedRect
        x={INSET}
        y={y}
        width={lineWidth}
        height={10}
        r={5}
        color={colors.secondary}
      />
      <RoundedRect
        x={INSET}
        y={y + 18}
        width={lineWidth * 0.6}
        height={7}
        r={4}
        color={colors.outline}
      />
      <RoundedRect
        x={width - INSET - 48}
        y={y + 4}
        width={48}
        height={14}
        r={7}
        color={colors.primary}
      />
    </Group>
  );
}

interface Props {
  /** Names the locked content, such as "Recent sold prices". */
  label: string;
  rowCount?: number;
}

/** A blurred placeholder, holding no real data, with a button that opens the Paywall. */
export function LockedSection({ label, rowCount = 2 }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [width, setWidth] = useState(0);
  return (
    <View
      className="items-center justify-center gap-2 py-2"
      style={{ minHeight: rowCount * ROW_HEIGHT + INSET }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <Canvas style={styles.canvas}>
          <Group
            layer={
              <Paint>
                <Blur blur={BLUR_RADIUS} />
              </Paint>
            }
          >
            {Array.from({ length: rowCount }, (_, index) => (
              <PlaceholderRow key={index} index={index} width={width} />
            ))}
          </Group>
        </Canvas>
      </View>
      <Text variant="label" className="text-center">
        {label}
      </Text>
      <Button
        isCompact
        icon="lock"
        label={t('common.unlock')}
        accessibilityLabel={t('common.unlockSection', { section: label })}
        onPress={() => navigation.navigate('Paywall')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });

import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme, type ColorName } from '../theme';

interface Props {
  from?: ColorName;
  to?: ColorName;
  isVertical?: boolean;
}

/** Fills its parent with a gradient. Render it as the first child. */
export function BrandGradient({
  from = 'brand-deep',
  to = 'accent',
  isVertical = false,
}: Props) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2={isVertical ? '0' : '1'}
            y2="1"
          >
            <Stop offset="0" stopColor={colors[from]} />
            <Stop offset="1" stopColor={colors[to]} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

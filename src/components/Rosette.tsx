import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '../theme';
import { createRosettePath } from '../utils/rosettePath';

interface Props {
  size: number;
  color?: ColorName;
  opacity?: number;
  className?: string;
}

export function Rosette({
  size,
  color = 'primary',
  opacity = 1,
  className = '',
}: Props) {
  const { colors } = useTheme();
  const path = useMemo(() => createRosettePath(size), [size]);
  return (
    <View aria-hidden className={`pointer-events-none ${className}`}>
      <Svg width={size} height={size}>
        <Path
          d={path}
          fill="none"
          stroke={colors[color]}
          strokeOpacity={opacity}
          strokeWidth={size > 200 ? 0.8 : 0.5}
        />
      </Svg>
    </View>
  );
}

import { View } from 'react-native';

import { useTheme, type ColorName } from '../theme';
import { clamp } from '../utils/geometry';

interface Props {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: the figure that it depicts must also be rendered as text. */
export function ProgressBar({ fraction, color = 'accent' }: Props) {
  const { colors } = useTheme();
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-inset">
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}

import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '../theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = 'primary' }: Props) {
  const { colors } = useTheme();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />
  );
}

const BADGE_ALPHA_HEX = '24';

/** An icon on a rounded square tinted with the icon's color. */
export function IconBadge({ name, size = 32, color = 'primary' }: Props) {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: colors[color] + BADGE_ALPHA_HEX,
      }}
    >
      <Icon name={name} size={Math.round(size * 0.6)} color={color} />
    </View>
  );
}

import { Pressable } from 'react-native';

import type { ColorName } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isDisabled = false,
  className = '',
}: Props) {
  const opacityClass = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${opacityClass} ${className}`}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

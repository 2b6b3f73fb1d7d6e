import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'bg-accent', color: 'on-brand' },
  secondary: { background: 'bg-primary-tint', color: 'primary' },
  text: { background: 'bg-transparent', color: 'primary' },
  danger: { background: 'bg-danger', color: 'on-brand' },
  inverse: { background: 'bg-on-brand', color: 'brand-deep' },
  inverseText: { background: 'bg-transparent', color: 'on-brand' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  /** Overrides `label` for screen readers when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  className = '',
}: Props) {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  const sizeClasses = isCompact ? 'min-h-11 px-3.5' : 'min-h-button px-5';
  const opacityClass = isDisabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70 ${background} ${sizeClasses} ${opacityClass} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <Text
        variant={isCompact ? 'label' : 'strong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

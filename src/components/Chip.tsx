import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { classes: 'border-transparent bg-inset', color: 'foreground' },
  primary: { classes: 'border-transparent bg-primary-tint', color: 'primary' },
  success: { classes: 'border-transparent bg-success-tint', color: 'success' },
  warning: { classes: 'border-transparent bg-warning-tint', color: 'warning' },
  error: { classes: 'border-transparent bg-error-tint', color: 'error' },
  outline: { classes: 'border-divider bg-card', color: 'primary' },
  filled: { classes: 'border-transparent bg-accent', color: 'on-brand' },
} as const;

export type ChipTone = keyof typeof TONES;

interface ChipProps {
  label: string;
  tone?: ChipTone;
  icon?: IconName;
  trailingIcon?: IconName;
  size?: 'small' | 'medium';
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  trailingIcon,
  size = 'small',
}: ChipProps) {
  const { classes, color } = TONES[tone];
  const paddingClasses = size === 'small' ? 'px-2 py-0.5' : 'px-3 py-1.5';
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-chip border ${paddingClasses} ${classes}`}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionMedium" color={color} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </View>
  );
}

interface ChipButtonProps extends Omit<ChipProps, 'size'> {
  onPress: () => void;
  accessibilityLabel?: string;
  isSelected?: boolean;
}

/** A chip inside a 44 pt touch target. */
export function ChipButton({
  onPress,
  accessibilityLabel,
  isSelected,
  tone = isSelected ? 'filled' : 'outline',
  ...chipProps
}: ChipButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? chipProps.label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <Chip {...chipProps} tone={tone} size="medium" />
    </Pressable>
  );
}

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  primary: { background: 'bg-primary-tint', defaultIcon: 'info-outline' },
  success: { background: 'bg-success-tint', defaultIcon: 'check-circle' },
  warning: { background: 'bg-warning-tint', defaultIcon: 'warning-amber' },
  error: { background: 'bg-error-tint', defaultIcon: 'error-outline' },
} as const;

interface Props extends PropsWithChildren {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  className?: string;
}

/** An inline message. `children` are actions rendered after the text. */
export function Notice({
  message,
  tone = 'primary',
  icon,
  className = '',
  children,
}: Props) {
  const { background, defaultIcon } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row items-center gap-2.5 rounded-button px-3 ${background} ${className}`}
    >
      <Icon name={icon ?? defaultIcon} size={20} color={tone} />
      <Text variant="small" color={tone} className="flex-1 py-2.5">
        {message}
      </Text>
      {children}
    </View>
  );
}

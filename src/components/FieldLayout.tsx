import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface FieldLayoutProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function getFieldBorderClass(
  errorMessage: string | undefined,
  isFocused: boolean,
): string {
  if (errorMessage) {
    return 'border-error';
  }
  return isFocused ? 'border-primary' : 'border-outline';
}

/** Places a label above an input, and its error or hint below. */
export function FieldLayout({
  label,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldLayoutProps>) {
  const caption = errorMessage ?? hint;
  return (
    <View className="gap-1.5">
      <Text variant="smallMedium">{label}</Text>
      {children}
      {caption !== undefined && (
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'error' : 'secondary'}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

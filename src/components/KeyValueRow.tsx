import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  label: string;
  /** Text or an element. The row is omitted when `value` is null or empty. */
  value: ReactNode;
}

export function KeyValueRow({ label, value }: Props) {
  if (value === null || value === undefined || value === '') {
    return null;
  }
  return (
    <View className="min-h-10 flex-row items-center justify-between gap-4 rounded-lg bg-inset px-3">
      <Text variant="small" color="secondary" className="max-w-[55%] py-2">
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text variant="smallMedium" className="flex-1 py-2 text-right">
          {value}
        </Text>
      )}
    </View>
  );
}

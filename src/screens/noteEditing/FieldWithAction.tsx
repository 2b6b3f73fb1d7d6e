import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';

/** Places `action` beside the input of a field with a one-line label. */
export function FieldWithAction({
  action,
  children,
}: PropsWithChildren<{ action: ReactNode }>) {
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">{children}</View>
      <View className="min-w-[88px] gap-1.5">
        {/* Takes the height of the field's label at any font scale. */}
        <Text aria-hidden variant="smallMedium">
          {'\u00a0'}
        </Text>
        {action}
      </View>
    </View>
  );
}

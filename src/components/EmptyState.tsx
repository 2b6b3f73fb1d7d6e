import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { IconBadge, type IconName } from './Icon';
import { Rosette } from './Rosette';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  /** Replaces the rosette. */
  icon?: IconName;
}

/** A card with an illustration and a message. `children` are its buttons. */
export function EmptyState({ title, message, icon, children }: Props) {
  return (
    <View className="items-center gap-2 rounded-card bg-card px-6 py-6">
      {icon ? <IconBadge name={icon} size={64} /> : <Rosette size={104} />}
      <Text role="heading" variant="subtitle" className="mt-1 text-center">
        {title}
      </Text>
      <Text
        variant="small"
        color="secondary"
        className="self-stretch text-center"
      >
        {message}
      </Text>
      {children && <View className="mt-2 gap-1 self-stretch">{children}</View>}
    </View>
  );
}

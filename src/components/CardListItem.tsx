import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Divider } from './Card';

interface Props extends PropsWithChildren {
  index: number;
  itemCount: number;
}

/** Makes the items of a virtualized list look like one ListCard. */
export function CardListItem({ index, itemCount, children }: Props) {
  const topClass = index === 0 ? 'rounded-t-card' : '';
  const bottomClass = index === itemCount - 1 ? 'rounded-b-card' : '';
  return (
    <View className={`overflow-hidden bg-card ${topClass} ${bottomClass}`}>
      {index > 0 && <Divider className="mx-3" />}
      {children}
    </View>
  );
}

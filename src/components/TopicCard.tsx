import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { IconBadge, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

export function TopicCard({ icon, title, message, children }: Props) {
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconBadge name={icon} size={40} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <Text variant="small" color="secondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

import { View } from 'react-native';

import { Text } from '../../../components/Text';

export function Subheading({
  title,
  count,
}: {
  title: string;
  count?: string;
}) {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 border-t border-divider pt-3">
      <Text role="heading" variant="strong">
        {title}
      </Text>
      <Text isNumeric variant="small" color="secondary">
        {count}
      </Text>
    </View>
  );
}

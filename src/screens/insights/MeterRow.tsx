import { View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme';

interface Props {
  label: string;
  value: string;
  fraction: number;
  color?: ColorName;
}

/** One labelled bar of a horizontal bar chart. */
export function MeterRow({ label, value, fraction, color }: Props) {
  return (
    <View className="gap-1">
      <View className="flex-row justify-between gap-3">
        <Text variant="small" className="shrink">
          {label}
        </Text>
        <Text isNumeric variant="label">
          {value}
        </Text>
      </View>
      <ProgressBar fraction={fraction} color={color} />
    </View>
  );
}

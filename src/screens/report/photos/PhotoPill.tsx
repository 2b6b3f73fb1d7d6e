import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface Props {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  isSelected?: boolean;
}

/** A toggle or action on the dark surface around a photo. */
export function PhotoPill({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  isSelected,
}: Props) {
  const color = isSelected ? 'brand-deep' : 'on-brand';
  const backgroundClass = isSelected ? 'bg-on-brand' : 'bg-on-brand-tint';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={`flex-row items-center gap-1 rounded-full px-3.5 py-1.5 ${backgroundClass}`}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="captionMedium" color={color}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

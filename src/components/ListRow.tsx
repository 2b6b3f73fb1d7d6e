import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ROW_CLASSES = 'min-h-button flex-row items-center gap-3 px-card py-2.5';

interface RowProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Rendered in place of `icon`. */
  leading?: ReactNode;
}

function RowContent({
  label,
  description,
  icon,
  leading,
  color,
}: RowProps & { color?: ColorName }) {
  return (
    <>
      {leading ?? (icon && <Icon name={icon} size={22} color={color} />)}
      <View className="flex-1">
        <Text color={color}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

interface ListRowProps extends RowProps {
  onPress: () => void;
  value?: string;
  isDestructive?: boolean;
  hasChevron?: boolean;
}

export function ListRow({
  onPress,
  value,
  isDestructive = false,
  hasChevron = true,
  ...content
}: ListRowProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-inset`}
    >
      <RowContent {...content} color={isDestructive ? 'error' : undefined} />
      {value !== undefined && (
        <Text
          variant="small"
          color="secondary"
          numberOfLines={1}
          className="max-w-[40%]"
        >
          {value}
        </Text>
      )}
      {hasChevron && <Icon name="chevron-right" size={20} color="secondary" />}
    </Pressable>
  );
}

interface RadioRowProps extends RowProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-inset`}
    >
      <RowContent {...content} />
      {isSelected && <Icon name="check" size={22} />}
    </Pressable>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onValueChange,
  ...content
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View className={ROW_CLASSES}>
      <RowContent {...content} />
      <Switch
        aria-label={content.label}
        value={value}
        onValueChange={onValueChange}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors['on-brand']}
      />
    </View>
  );
}

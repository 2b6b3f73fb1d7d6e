import { Pressable } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** A text button whose 44 pt target overlaps the surrounding gaps. */
export function TextLink({ label, onPress, icon }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="-my-2 min-h-11 flex-row items-center gap-1.5 self-start active:opacity-60"
    >
      {icon && <Icon name={icon} size={18} />}
      <Text variant="label" color="primary" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

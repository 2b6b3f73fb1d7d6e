import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { palettes } from '../../../theme';
import { PIN_SIZE, type ChecklistItem } from './checklistItems';

/** Pins lie on photos, so their colors are the same in both color schemes. */
function getPinColor(isSeen: boolean | null): string {
  const { accent, success, error } = palettes.light;
  if (isSeen === null) {
    return accent;
  }
  return isSeen ? success : error;
}

export function Pin({ item }: { item: ChecklistItem }) {
  return (
    <View
      className="items-center justify-center rounded-full border-2 border-on-brand"
      style={[styles.pin, { backgroundColor: getPinColor(item.isSeen) }]}
    >
      {item.number === undefined ? (
        <Icon name="search" size={15} color="on-brand" />
      ) : (
        <Text
          variant="captionMedium"
          color="on-brand"
          maxFontSizeMultiplier={1}
        >
          {item.number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_SIZE, height: PIN_SIZE },
});

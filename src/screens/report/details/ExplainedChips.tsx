import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton, type ChipTone } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';

export interface ExplainedItem {
  id: string;
  name: string;
  description: string;
  icon?: IconName;
  /** Rendered below the description. */
  details?: ReactNode;
}

interface Props {
  items: ExplainedItem[];
  tone: ChipTone;
}

/** Chips that each open a sheet with their explanation. */
export function ExplainedChips({ items, tone }: Props) {
  const [openId, setOpenId] = useState<string | null>(null);
  const openItem = items.find(({ id }) => id === openId);
  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-1.5">
      {items.map(({ id, name, icon }) => (
        <ChipButton
          key={id}
          tone={tone}
          icon={icon}
          label={name}
          onPress={() => setOpenId(id)}
        />
      ))}
      {openItem && (
        <Sheet isVisible title={openItem.name} onClose={() => setOpenId(null)}>
          <Text>{openItem.description}</Text>
          {openItem.details}
        </Sheet>
      )}
    </View>
  );
}

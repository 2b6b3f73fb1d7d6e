import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipButton } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import type { NoteSort } from '../../types';

/** Pressing a chip selects its first sort; pressing it again selects the next. */
const SORT_CHIPS: { field: 'date' | 'value' | 'country'; sorts: NoteSort[] }[] =
  [
    { field: 'date', sorts: ['newest', 'oldest'] },
    { field: 'value', sorts: ['highest_value', 'lowest_value'] },
    { field: 'country', sorts: ['country'] },
  ];

const DIRECTION_ICONS: Partial<Record<NoteSort, IconName>> = {
  newest: 'arrow-downward',
  oldest: 'arrow-upward',
  highest_value: 'arrow-downward',
  lowest_value: 'arrow-upward',
};

export function SortChips({
  sort,
  onChange,
}: {
  sort: NoteSort;
  onChange: (sort: NoteSort) => void;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5">
      {SORT_CHIPS.map(({ field, sorts }) => {
        const isSelected = sorts.includes(sort);
        const nextSort = sorts[(sorts.indexOf(sort) + 1) % sorts.length];
        return (
          <ChipButton
            key={field}
            label={t(`album.list.sorts.${field}`)}
            accessibilityLabel={t(
              `album.list.sortBy.${isSelected ? sort : nextSort}`,
            )}
            icon={isSelected ? DIRECTION_ICONS[sort] : undefined}
            isSelected={isSelected}
            onPress={() => onChange(nextSort)}
          />
        );
      })}
    </View>
  );
}

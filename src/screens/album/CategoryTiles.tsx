import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconBadge } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { prefetchCategory } from '../../store/albumApi';
import { useAppDispatch } from '../../store/hooks';
import type { Album, Category } from '../../types';
import { CATEGORIES, CATEGORY_ICONS } from '../../utils/categories';
import { formatCount } from '../../utils/money';

interface TileProps {
  category: Category;
  noteCount: number;
  isFullWidth: boolean;
}

function CategoryTile({ category, noteCount, isFullWidth }: TileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const name = t(`categories.${category}`);
  const widthClass = isFullWidth ? 'basis-full' : 'basis-2/5';

  useEffect(() => {
    if (noteCount > 0) {
      dispatch(prefetchCategory(category));
    }
  }, [dispatch, category, noteCount]);

  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${t('common.noteCount', { count: noteCount })}`}
      onPress={() => navigation.navigate('NoteList', { category })}
      className={`min-h-12 grow flex-row items-center gap-2 rounded-card bg-card px-2.5 py-2 active:bg-inset ${widthClass}`}
    >
      <IconBadge
        name={CATEGORY_ICONS[category]}
        color={`category-${category}`}
      />
      <Text
        variant={isFullWidth ? 'smallMedium' : 'captionMedium'}
        className="flex-1"
      >
        {name}
      </Text>
      <Text
        isNumeric
        variant="label"
        color={noteCount > 0 ? 'foreground' : 'secondary'}
      >
        {formatCount(noteCount)}
      </Text>
    </Pressable>
  );
}

export function CategoryTiles({ totals }: { totals: Album['categories'] }) {
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {CATEGORIES.map(category => (
        <CategoryTile
          key={category}
          category={category}
          noteCount={
            totals.find(total => total.category === category)?.noteCount ?? 0
          }
          isFullWidth={isNarrow}
        />
      ))}
    </View>
  );
}

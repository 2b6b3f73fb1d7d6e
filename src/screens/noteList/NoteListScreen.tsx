import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDisplayCurrency } from '../../hooks/useDisplayCurrency';
import type { ScreenProps } from '../../navigation/types';
import {
  DEFAULT_NOTE_SORT,
  useListNotesInfiniteQuery,
} from '../../store/albumApi';
import type { Category } from '../../types';
import { useStartScan } from '../scan';
import { FilterChips } from './FilterChips';
import { createNoteQuery, type NoteFilters } from './noteFilters';
import { NoteList } from './NoteList';
import { SortChips } from './SortChips';

function NoNotes({ category }: { category?: Category }) {
  const { t } = useTranslation();
  const startScan = useStartScan();
  return (
    <EmptyState
      title={t(category ? 'album.list.emptyTitle' : 'album.emptyTitle')}
      message={t(
        category
          ? `album.list.emptyMessages.${category}`
          : 'album.emptyMessage',
      )}
    >
      <Button
        icon="photo-camera"
        label={t('common.scan')}
        onPress={startScan}
      />
    </EmptyState>
  );
}

function NoMatches({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-off"
      title={t('album.list.noMatchTitle')}
      message={t('album.list.noMatchMessage')}
    >
      <Button
        variant="secondary"
        label={t('album.list.clearFilters')}
        onPress={onClear}
      />
    </EmptyState>
  );
}

export function NoteListScreen({ route }: ScreenProps<'NoteList'>) {
  const { t } = useTranslation();
  const { formatUsdEstimate } = useDisplayCurrency();
  const { isSearching = false, ...initialFilters } = route.params;
  const [filters, setFilters] = useState<NoteFilters>(initialFilters);
  const [isSearchVisible, setIsSearchVisible] = useState(isSearching);
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState(DEFAULT_NOTE_SORT);
  const query = createNoteQuery(filters, useDebouncedValue(search), sort);
  const firstPage = useListNotesInfiniteQuery(query).data?.pages[0];
  const { category } = filters;
  const isFiltered = Boolean(query.search ?? filters.country ?? filters.decade);
  const isEmpty = firstPage?.totalCount === 0 && !isFiltered;

  function toggleSearch() {
    setIsSearchVisible(!isSearchVisible);
    setSearch('');
  }

  function clearFilters() {
    setFilters({ category });
    setSearch('');
  }

  return (
    <Screen
      title={t(category ? `categories.${category}` : 'album.allNotes')}
      actions={
        <IconButton
          icon={isSearchVisible ? 'close' : 'search'}
          color="on-brand"
          accessibilityLabel={t(
            isSearchVisible ? 'album.list.closeSearch' : 'album.search',
          )}
          onPress={toggleSearch}
        />
      }
    >
      <View className="flex-1 px-3 pt-1.5">
        {isSearchVisible && (
          <View className="py-1.5">
            <SearchField
              autoFocus
              placeholder={t('album.list.searchPlaceholder')}
              value={search}
              onChangeText={setSearch}
            />
          </View>
        )}
        {!category && !isEmpty && (
          <FilterChips filters={filters} onChange={setFilters} />
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 pb-1.5">
          {!isEmpty && (
            <>
              <Text
                isNumeric
                variant="small"
                color="secondary"
                className="py-1"
              >
                {firstPage &&
                  `${t('common.noteCount', {
                    count: firstPage.totalCount,
                  })} · ${formatUsdEstimate(firstPage.totalValueUsd)}`}
              </Text>
              <SortChips sort={sort} onChange={setSort} />
            </>
          )}
        </View>
        <NoteList
          query={query}
          emptyState={
            isFiltered ? (
              <NoMatches onClear={clearFilters} />
            ) : (
              <NoNotes category={category} />
            )
          }
        />
      </View>
    </Screen>
  );
}

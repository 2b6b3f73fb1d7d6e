import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { CardListItem } from '../../components/CardListItem';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { NoteRowsSkeleton } from '../../components/NoteRow';
import { QueryContent } from '../../components/QueryContent';
import { SkeletonGroup } from '../../components/Skeleton';
import { useSearchCatalogInfiniteQuery } from '../../store/catalogApi';
import type { Schemas } from '../../types';
import { CatalogTypeRow } from './CatalogTypeRow';

interface Props {
  query: string;
  onSelect: (type: Schemas['CatalogType']) => void;
}

export function CatalogResults({ query, onSelect }: Props) {
  const { t } = useTranslation();
  const search = useSearchCatalogInfiniteQuery(query);
  const { currentData, error, hasNextPage, isFetching, fetchNextPage } = search;
  const types = currentData?.pages.flatMap(page => page.items) ?? [];
  const canLoadNextPage = hasNextPage && !isFetching && !error;
  return (
    <View className="flex-1 px-3">
      <FlatList
        data={types}
        keyExtractor={type => type.id}
        renderItem={({ item, index }) => (
          <CardListItem index={index} itemCount={types.length}>
            <CatalogTypeRow type={item} onPress={() => onSelect(item)} />
          </CardListItem>
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={() => canLoadNextPage && fetchNextPage()}
        ListEmptyComponent={
          <QueryContent
            query={{ ...search, data: currentData }}
            skeleton={<NoteRowsSkeleton rowCount={6} />}
          >
            {() => (
              <EmptyState
                icon="search-off"
                title={t('editing.catalog.noMatchTitle')}
                message={t('editing.catalog.noMatchMessage')}
              />
            )}
          </QueryContent>
        }
        ListFooterComponent={
          types.length > 0 && hasNextPage ? (
            <View className="pt-3">
              {error && !isFetching ? (
                <ErrorState error={error} onRetry={fetchNextPage} />
              ) : (
                <SkeletonGroup>
                  <NoteRowsSkeleton rowCount={1} />
                </SkeletonGroup>
              )}
            </View>
          ) : null
        }
      />
    </View>
  );
}

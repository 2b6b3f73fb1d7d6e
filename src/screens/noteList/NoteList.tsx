import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, View } from 'react-native';

import { Button } from '../../components/Button';
import { CardListItem } from '../../components/CardListItem';
import { NoteRowsSkeleton } from '../../components/NoteRow';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { RateNotice } from '../../components/RateNotice';
import { SkeletonGroup } from '../../components/Skeleton';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useListNotesInfiniteQuery } from '../../store/albumApi';
import type { NotePage, NoteQuery, NoteSummary } from '../../types';
import { SwipeableNoteRow } from './SwipeableNoteRow';

/** A note added between two page requests shifts another note onto both pages. */
function listDistinctNotes(pages: NotePage[]): NoteSummary[] {
  return [
    ...new Map(
      pages.flatMap(page => page.items).map(note => [note.id, note]),
    ).values(),
  ];
}

export function NoteList({
  query,
  emptyState,
}: {
  query: NoteQuery;
  emptyState: ReactElement;
}) {
  const { t } = useTranslation();
  const notesQuery = useListNotesInfiniteQuery(query);
  const refreshProps = usePullToRefresh(notesQuery.refetch);
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  const {
    currentData,
    error,
    isFetching,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
  } = notesQuery;
  const notes = listDistinctNotes(currentData?.pages ?? []);

  function loadNextPage() {
    if (hasNextPage && !isFetching) {
      notesQuery.fetchNextPage();
    }
  }

  return (
    <FlatList
      data={notes}
      keyExtractor={note => note.id}
      renderItem={({ item, index }) => (
        <CardListItem index={index} itemCount={notes.length}>
          <SwipeableNoteRow note={item} setScrollEnabled={setIsScrollEnabled} />
        </CardListItem>
      )}
      scrollEnabled={isScrollEnabled}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={isFetchNextPageError ? undefined : loadNextPage}
      ListEmptyComponent={
        <QueryContent
          query={{ ...notesQuery, data: currentData }}
          skeleton={<NoteRowsSkeleton rowCount={7} />}
        >
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={
        <View className="gap-3 py-3">
          {isFetchingNextPage && (
            <SkeletonGroup>
              <NoteRowsSkeleton rowCount={1} />
            </SkeletonGroup>
          )}
          {isFetchNextPageError && notes.length > 0 && (
            <Notice tone="error" message={getErrorMessage(error)}>
              <Button
                isCompact
                variant="text"
                label={t('common.retry')}
                onPress={loadNextPage}
              />
            </Notice>
          )}
          {notes.length > 0 && <RateNotice />}
        </View>
      }
    />
  );
}

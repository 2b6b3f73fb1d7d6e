import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NoteRowsSkeleton } from '../../components/NoteRow';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent, TabScreen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useRefreshCollection } from '../../hooks/useRefreshCollection';
import { useGetAlbumQuery } from '../../store/albumApi';
import { CATEGORIES } from '../../utils/categories';
import { PendingScans, usePendingScans, useStartScan } from '../scan';
import { CategoryTiles } from './CategoryTiles';
import { RecentNotes } from './RecentNotes';
import { RecoveryPrompt } from './RecoveryPrompt';
import { ScanButton } from './ScanButton';
import { TotalsCard } from './TotalsCard';

const skeleton = (
  <>
    <Skeleton className="h-36" />
    <View className="flex-row flex-wrap gap-1.5">
      {CATEGORIES.map(category => (
        <Skeleton key={category} className="h-12 grow basis-2/5" />
      ))}
    </View>
    <NoteRowsSkeleton rowCount={3} />
  </>
);

export function AlbumScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const albumQuery = useGetAlbumQuery();
  const refreshCollection = useRefreshCollection();
  const startScan = useStartScan();
  const hasPendingScans = usePendingScans().scans.length > 0;
  const album = albumQuery.data;
  const hasNotes = album !== undefined && album.noteCount > 0;

  return (
    <TabScreen
      title={t('album.title')}
      actions={
        hasNotes && (
          <IconButton
            icon="search"
            accessibilityLabel={t('album.search')}
            onPress={() =>
              navigation.navigate('NoteList', { isSearching: true })
            }
          />
        )
      }
    >
      <ScrollContent className="px-3 pb-24" onRefresh={refreshCollection}>
        <QueryContent query={albumQuery} skeleton={skeleton}>
          {totals => <TotalsCard album={totals} />}
        </QueryContent>
        <PendingScans />
        {album?.noteCount === 0 && !hasPendingScans && (
          <EmptyState
            title={t('album.emptyTitle')}
            message={t('album.emptyMessage')}
          >
            <Button
              icon="photo-camera"
              className="min-w-[60%] self-center"
              label={t('common.scan')}
              onPress={startScan}
            />
            <Button
              isCompact
              variant="text"
              className="-mb-3"
              label={t('account.restore.title')}
              onPress={() => navigation.navigate('RestoreAlbum')}
            />
          </EmptyState>
        )}
        {album && <RecoveryPrompt noteCount={album.noteCount} />}
        {album && <CategoryTiles totals={album.categories} />}
        {hasNotes && <RecentNotes />}
      </ScrollContent>
      <ScanButton onPress={startScan} />
    </TabScreen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/types';
import { toApiError } from '../../services/apiError';
import { ReportContent } from './ReportContent';
import { ReportMenu } from './ReportMenu';
import { useReportQuery } from './useReportQuery';

function ReportSkeleton() {
  return (
    <>
      <Skeleton className="h-40" />
      <View className="gap-3 rounded-card bg-card p-card">
        <Skeleton className="h-8 w-1/2" />
        <Skeleton className="h-4 w-2/3" />
        <Skeleton className="h-16" />
      </View>
      <View className="gap-2 rounded-card bg-card p-card">
        <Skeleton className="mb-1 h-5 w-1/4" />
        <Skeleton className="h-10" />
        <Skeleton className="h-10" />
        <Skeleton className="h-10" />
      </View>
    </>
  );
}

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const { noteId } = route.params;
  const noteQuery = useReportQuery(noteId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const note = noteQuery.currentData;
  const isDeleted = toApiError(noteQuery.error).code === 'not_found';

  if (isDeleted || note === undefined) {
    return (
      <Screen title={t('report.title')}>
        <ScrollContent>
          {isDeleted ? (
            <EmptyState
              icon="search-off"
              title={t('report.missing.title')}
              message={t('report.missing.message')}
            >
              <Button
                label={t('report.missing.action')}
                onPress={navigation.popToTop}
              />
            </EmptyState>
          ) : (
            <QueryContent
              query={{ ...noteQuery, data: note }}
              skeleton={<ReportSkeleton />}
            >
              {() => null}
            </QueryContent>
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <View className="flex-1 bg-background">
      <Header
        title={t('report.title')}
        actions={
          <>
            <IconButton
              icon="ios-share"
              color="on-brand"
              accessibilityLabel={t('report.actions.share')}
              onPress={() => navigation.navigate('ShareCard', { noteId })}
            />
            <IconButton
              icon="more-vert"
              color="on-brand"
              accessibilityLabel={t('report.actions.more')}
              onPress={() => setIsMenuVisible(true)}
            />
          </>
        }
      />
      <ReportContent key={noteId} note={note} />
      <ReportMenu
        note={note}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
}

import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGetAlbumQuery } from '../../store/albumApi';
import {
  exportCollection,
  type ExportFormat,
} from '../../store/exportCollection';
import { useAppDispatch } from '../../store/hooks';
import { TopicCard } from '../../components/TopicCard';

const ICONS = { csv: 'table-chart', zip: 'folder-zip' } as const;

function ExportOption({ format }: { format: ExportFormat }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isPending, errorMessage } = useAsyncAction(() =>
    dispatch(exportCollection(format, t('settings.export.title'))),
  );
  return (
    <TopicCard
      icon={ICONS[format]}
      title={t(`settings.export.${format}.title`)}
      message={t(`settings.export.${format}.message`)}
    >
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        variant="secondary"
        icon="ios-share"
        label={t(`settings.export.${format}.action`)}
        isLoading={isPending}
        onPress={run}
      />
    </TopicCard>
  );
}

export function ExportScreen() {
  const { t } = useTranslation();
  const albumQuery = useGetAlbumQuery();
  return (
    <Screen title={t('settings.export.title')}>
      <ScrollContent>
        <QueryContent query={albumQuery}>
          {({ noteCount }) =>
            noteCount === 0 ? (
              <EmptyState
                title={t('settings.export.emptyTitle')}
                message={t('settings.export.emptyMessage')}
              />
            ) : (
              <>
                <ExportOption format="csv" />
                <ExportOption format="zip" />
                <Notice icon="lock" message={t('settings.export.privacy')} />
              </>
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

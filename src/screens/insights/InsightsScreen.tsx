import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard, Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { NoteRow, NoteRowsSkeleton } from '../../components/NoteRow';
import { QueryContent } from '../../components/QueryContent';
import { RateNotice } from '../../components/RateNotice';
import { ScrollContent, TabScreen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useGetInsightsQuery } from '../../store/albumApi';
import type { Insights } from '../../types';
import { useStartScan } from '../scan';
import { CategoryValueCard } from './CategoryValueCard';
import { CountryCard } from './CountryCard';
import { DecadeCard } from './DecadeCard';
import { PurchasesCard } from './PurchasesCard';

const skeleton = (
  <>
    <Skeleton className="h-48" />
    <Skeleton className="h-44" />
    <NoteRowsSkeleton rowCount={3} />
  </>
);

function InsightCards({ insights }: { insights: Insights }) {
  const { t } = useTranslation();
  const startScan = useStartScan();

  if (insights.categories.every(({ noteCount }) => noteCount === 0)) {
    return (
      <EmptyState
        title={t('insights.emptyTitle')}
        message={t('insights.emptyMessage')}
      >
        <Button
          icon="photo-camera"
          label={t('common.scan')}
          onPress={startScan}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <CategoryValueCard categories={insights.categories} />
      <DecadeCard decades={insights.decades} />
      <CountryCard countries={insights.countries} />
      <PurchasesCard purchases={insights.purchases} />
      {insights.mostValuable.length > 0 && (
        <Section title={t('insights.mostValuable')}>
          <ListCard>
            {insights.mostValuable.map(note => (
              <NoteRow key={note.id} note={note} />
            ))}
          </ListCard>
        </Section>
      )}
      <RateNotice />
    </>
  );
}

export function InsightsScreen() {
  const { t } = useTranslation();
  const insightsQuery = useGetInsightsQuery();
  return (
    <TabScreen title={t('insights.title')}>
      <ScrollContent className="px-3 pb-4" onRefresh={insightsQuery.refetch}>
        <QueryContent query={insightsQuery} skeleton={skeleton}>
          {insights => <InsightCards insights={insights} />}
        </QueryContent>
      </ScrollContent>
    </TabScreen>
  );
}

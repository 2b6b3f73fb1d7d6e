import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { TopicCard } from '../../components/TopicCard';
import { useDisplayCurrency } from '../../hooks/useDisplayCurrency';
import type { Insights } from '../../types';
import { MeterRow } from './MeterRow';

export function PurchasesCard({
  purchases: { noteCount, paidUsd, estimatedUsd },
}: Pick<Insights, 'purchases'>) {
  const { t } = useTranslation();
  const { formatUsdEstimate } = useDisplayCurrency();
  const title = t('insights.purchases.title');

  if (noteCount === 0) {
    return (
      <TopicCard
        icon="receipt-long"
        title={title}
        message={t('insights.purchases.empty')}
      />
    );
  }
  const isGain = estimatedUsd >= paidUsd;
  const scaleUsd = Math.max(paidUsd, estimatedUsd) || 1;
  const difference = `${isGain ? '+' : '−'}${formatUsdEstimate(
    Math.abs(estimatedUsd - paidUsd),
  )}`;
  return (
    <Card
      title={title}
      accessory={
        <Chip tone={isGain ? 'success' : 'error'} label={difference} />
      }
    >
      <MeterRow
        label={t('insights.purchases.paid')}
        value={formatUsdEstimate(paidUsd)}
        fraction={paidUsd / scaleUsd}
        color="outline"
      />
      <MeterRow
        label={t('insights.purchases.estimated')}
        value={formatUsdEstimate(estimatedUsd)}
        fraction={estimatedUsd / scaleUsd}
      />
      <Text variant="caption" color="secondary">
        {t('insights.purchases.basis', { count: noteCount })}
      </Text>
    </Card>
  );
}

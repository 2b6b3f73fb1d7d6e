import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandGradient } from '../../components/BrandGradient';
import { Rosette } from '../../components/Rosette';
import { Text } from '../../components/Text';
import { useDisplayCurrency } from '../../hooks/useDisplayCurrency';
import { useGetAccountQuery } from '../../store/accountApi';
import type { Album } from '../../types';
import { formatCount } from '../../utils/money';
import { useScansLeft } from '../scan';

/** A longer total is set in a smaller size so that it fits 320 pt. */
const MAX_HERO_LENGTH = 9;

function Statistic({ value, label }: { value: string; label: string }) {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <Text isNumeric variant="heading" color="on-brand">
        {value}
      </Text>
      <Text variant="caption" color="on-brand">
        {label}
      </Text>
    </View>
  );
}

export function TotalsCard({
  album: { totalValueUsd, noteCount, countryCount },
}: {
  album: Album;
}) {
  const { t } = useTranslation();
  const { formatUsdEstimate, rateNotice } = useDisplayCurrency();
  const usage = useGetAccountQuery().data?.usage;
  const scansLeft = useScansLeft();
  const total = formatUsdEstimate(totalValueUsd);
  return (
    <View className="gap-2 overflow-hidden rounded-card p-card">
      <BrandGradient />
      <Rosette
        size={260}
        color="on-brand"
        opacity={0.2}
        className="absolute -right-20 -top-16"
      />
      <View accessible aria-label={`${t('album.estimatedValue')}: ${total}`}>
        <Text variant="small" color="on-brand-muted">
          {t('album.estimatedValue')}
        </Text>
        <Text
          isNumeric
          variant={total.length > MAX_HERO_LENGTH ? 'title' : 'hero'}
          color="on-brand"
        >
          {total}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-7 gap-y-2">
        <Statistic
          value={formatCount(noteCount)}
          label={t('album.notes', { count: noteCount })}
        />
        <Statistic
          value={formatCount(countryCount)}
          label={t('album.countries', { count: countryCount })}
        />
        {usage && scansLeft !== null && (
          <Statistic
            value={t('album.scansLeftValue', {
              left: scansLeft,
              limit: usage.dailyLimit,
            })}
            label={t('album.scansLeft')}
          />
        )}
      </View>
      {rateNotice !== null && (
        <Text variant="caption" color="on-brand">
          {rateNotice}
        </Text>
      )}
    </View>
  );
}

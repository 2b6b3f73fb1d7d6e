import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useDisplayCurrency } from '../../hooks/useDisplayCurrency';
import { useTheme } from '../../theme';
import type { Insights } from '../../types';
import { Donut } from './Donut';

export function CategoryValueCard({
  categories,
}: Pick<Insights, 'categories'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatUsdEstimate } = useDisplayCurrency();
  const totalUsd = categories.reduce((sum, { valueUsd }) => sum + valueUsd, 0);
  const slices = categories
    .filter(({ valueUsd }) => valueUsd > 0)
    .sort((first, second) => second.valueUsd - first.valueUsd)
    .map(({ category, valueUsd }) => ({
      category,
      color: colors[`category-${category}`],
      fraction: valueUsd / totalUsd,
    }));

  if (slices.length === 0) {
    return null;
  }
  return (
    <Card
      title={t('insights.valueByCategory')}
      accessory={
        <Text isNumeric variant="label" color="secondary">
          {formatUsdEstimate(totalUsd)}
        </Text>
      }
    >
      <View className="flex-row flex-wrap items-center justify-center gap-4">
        <Donut slices={slices} />
        <View className="grow gap-1.5">
          {slices.map(({ category, color, fraction }) => (
            <View
              accessible
              key={category}
              className="flex-row items-center gap-2"
            >
              <View
                className="h-2.5 w-2.5 rounded-full"
                style={{ backgroundColor: color }}
              />
              <Text variant="caption" className="grow">
                {t(`categories.${category}`)}
              </Text>
              <Text isNumeric variant="label">
                {fraction < 0.01
                  ? t('insights.belowOnePercent')
                  : t('insights.percent', {
                      percent: Math.round(fraction * 100),
                    })}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

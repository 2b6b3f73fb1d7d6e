import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { PlanOffer } from '../../types';

function Benefit({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconBadge name={icon} />
      <Text className="flex-1">{label}</Text>
    </View>
  );
}

export function Benefits({ offer }: { offer: PlanOffer }) {
  const { t } = useTranslation();
  const limit = Math.max(...offer.plans.map(plan => plan.dailyScanLimit));
  return (
    <View className="gap-3 px-1">
      <Benefit
        icon="photo-camera"
        label={t('paywall.benefits.scans', { limit })}
      />
      {offer.hasSaleRecords && (
        <Benefit icon="sell" label={t('paywall.benefits.soldPrices')} />
      )}
      <Benefit icon="verified-user" label={t('paywall.benefits.checks')} />
      <Benefit icon="menu-book" label={t('paywall.benefits.catalog')} />
    </View>
  );
}

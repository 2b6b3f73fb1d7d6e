import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipButton } from '../../components/Chip';
import { ProgressBar } from '../../components/ProgressBar';
import { Rosette } from '../../components/Rosette';
import { Text } from '../../components/Text';
import type { Account } from '../../types';
import { formatTime } from '../../utils/dates';
import { describePlanStatus } from './planStatus';

export function PlanCard({
  account: { entitlement, usage },
}: {
  account: Account;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = describePlanStatus(entitlement);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Rosette size={48} />
        <View className="flex-1">
          <Text variant="strong">
            {t(`settings.plan.names.${entitlement.tier}`)}
          </Text>
          {status && (
            <Text variant="caption" color="secondary">
              {status}
            </Text>
          )}
        </View>
        {!entitlement.isPremium && (
          <ChipButton
            tone="filled"
            label={t('settings.plan.upgrade')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </View>
      <ProgressBar fraction={usage.scansUsed / usage.dailyLimit} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="captionMedium">
          {t('settings.plan.usage', {
            count: usage.scansUsed,
            left: usage.scansLeft,
          })}
        </Text>
        <Text variant="caption" color="secondary">
          {t('settings.plan.resetTime', { time: formatTime(usage.resetsAt) })}
        </Text>
      </View>
      {entitlement.isPremium && (
        <Button
          isCompact
          variant="secondary"
          label={t('settings.plan.manage')}
          onPress={() => navigation.navigate('Plan')}
        />
      )}
    </Card>
  );
}

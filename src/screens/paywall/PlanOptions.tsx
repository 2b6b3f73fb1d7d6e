import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Plan, PlanId, PlanOffer } from '../../types';
import { formatPlanPrice, getSavingPercent } from './planPricing';

interface OptionProps {
  plan: Plan;
  offer: PlanOffer;
  isSelected: boolean;
  onPress: () => void;
}

function PlanOption({ plan, offer, isSelected, onPress }: OptionProps) {
  const { t } = useTranslation();
  const savingPercent = getSavingPercent(plan, offer.plans);
  const details = [
    offer.isTrialAvailable &&
      t('paywall.trialLength', { days: plan.trialDays }),
    t('paywall.dailyLimit', { limit: plan.dailyScanLimit }),
  ].filter(Boolean);
  const borderClass = isSelected ? 'border-primary' : 'border-divider';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border-2 bg-card p-3.5 active:opacity-70 ${borderClass}`}
    >
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={isSelected ? 'primary' : 'secondary'}
      />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong">{t(`paywall.plans.${plan.id}`)}</Text>
          <Text variant="label">{formatPlanPrice(plan)}</Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" color="secondary" className="shrink">
            {details.join(' · ')}
          </Text>
          {savingPercent > 0 && (
            <Chip
              tone="success"
              label={t('paywall.saving', { percent: savingPercent })}
            />
          )}
        </View>
      </View>
    </Pressable>
  );
}

interface Props {
  offer: PlanOffer;
  selectedPlanId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanOptions({ offer, selectedPlanId, onSelect }: Props) {
  return (
    <View role="radiogroup" className="gap-2.5">
      {offer.plans.map(plan => (
        <PlanOption
          key={plan.id}
          plan={plan}
          offer={offer}
          isSelected={plan.id === selectedPlanId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

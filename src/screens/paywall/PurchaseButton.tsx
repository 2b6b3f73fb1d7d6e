import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { Entitlement, Plan, PlanOffer } from '../../types';
import { formatDate } from '../../utils/dates';
import { formatPlanPrice } from './planPricing';

interface Props {
  offer: PlanOffer;
  plan: Plan;
  entitlement?: Entitlement;
  isLoading: boolean;
  onPress: () => void;
}

/** The Paywall's main button with the terms of pressing it. */
export function PurchaseButton({
  offer,
  plan,
  entitlement,
  isLoading,
  onPress,
}: Props) {
  const { t } = useTranslation();
  if (entitlement?.willRenew && entitlement.tier === plan.id) {
    return <Notice tone="success" message={t('paywall.currentPlan')} />;
  }
  if (!offer.isTrialAvailable && !offer.isCheckoutAvailable) {
    return <Notice message={t('paywall.checkoutUnavailable')} />;
  }
  const trialEndDate = formatDate(dayjs().add(plan.trialDays, 'day').toDate());
  const label = offer.isTrialAvailable
    ? t('paywall.startTrial', { days: plan.trialDays })
    : t('paywall.subscribe', { price: formatPlanPrice(plan) });
  return (
    <>
      <Button label={label} isLoading={isLoading} onPress={onPress} />
      <Text variant="caption" color="secondary" className="text-center">
        {offer.isTrialAvailable
          ? t('paywall.terms.trial', { date: trialEndDate })
          : t('paywall.terms.checkout')}
      </Text>
    </>
  );
}

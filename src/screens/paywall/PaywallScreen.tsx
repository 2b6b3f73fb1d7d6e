import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient } from '../../components/BrandGradient';
import { Button } from '../../components/Button';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Rosette } from '../../components/Rosette';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { ScreenProps } from '../../navigation/types';
import { useGetAccountQuery } from '../../store/accountApi';
import { useGetPlansQuery } from '../../store/billingApi';
import type { PlanId } from '../../types';
import { formatTime } from '../../utils/dates';
import { Benefits } from './Benefits';
import { HeroArtwork } from './HeroArtwork';
import { PlanOptions } from './PlanOptions';
import { PurchaseButton } from './PurchaseButton';
import { usePaywallActions } from './usePaywallActions';

const skeleton = (
  <>
    <Skeleton className="h-40" />
    <Skeleton className="h-20" />
    <Skeleton className="h-20" />
  </>
);

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const offerQuery = useGetPlansQuery();
  const { data: account } = useGetAccountQuery();
  const { purchase, restore, isPurchasing, isRestoring, feedback } =
    usePaywallActions();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('annual');
  const selectedPlan = offerQuery.data?.plans.find(
    plan => plan.id === selectedPlanId,
  );
  const isAtFreeLimit =
    account?.usage.scansLeft === 0 && !account.entitlement.isPremium;

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: bottom }}>
      <FocusedStatusBar isOnDark />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="grow overflow-hidden" style={{ paddingTop: top }}>
          <BrandGradient isVertical from="accent" to="brand-deep" />
          <Rosette
            size={400}
            color="on-brand"
            opacity={0.2}
            className="absolute -right-28 -top-16"
          />
          <View className="flex-row justify-between p-3">
            <IconButton
              icon="close"
              color="on-brand"
              className="bg-on-brand-tint"
              accessibilityLabel={t('common.close')}
              onPress={navigation.goBack}
            />
            <Button
              isCompact
              variant="inverseText"
              label={t('paywall.restore')}
              isLoading={isRestoring}
              onPress={restore}
            />
          </View>
          <HeroArtwork />
          <View className="px-5 pb-5 pt-2">
            <Text role="heading" variant="display" color="on-brand">
              {t('paywall.title')}
            </Text>
            <Text color="on-brand-muted">{t('paywall.tagline')}</Text>
          </View>
        </View>
        <View className="gap-5 px-4 pb-2 pt-5">
          {isAtFreeLimit && (
            <Notice
              icon="schedule"
              message={t('paywall.limitReached', {
                time: formatTime(account.usage.resetsAt),
              })}
            />
          )}
          <QueryContent query={offerQuery} skeleton={skeleton}>
            {offer => (
              <>
                {!isNarrow && <Benefits offer={offer} />}
                <PlanOptions
                  offer={offer}
                  selectedPlanId={selectedPlanId}
                  onSelect={setSelectedPlanId}
                />
                {/* On a small screen the benefits would push the plans out of view. */}
                {isNarrow && <Benefits offer={offer} />}
              </>
            )}
          </QueryContent>
        </View>
      </ScrollView>
      <View className="gap-2.5 px-4 pb-3 pt-2">
        {feedback && <Notice {...feedback} />}
        {offerQuery.data && selectedPlan && (
          <PurchaseButton
            offer={offerQuery.data}
            plan={selectedPlan}
            entitlement={account?.entitlement}
            isLoading={isPurchasing}
            onPress={() => purchase(selectedPlan.id)}
          />
        )}
      </View>
    </View>
  );
}

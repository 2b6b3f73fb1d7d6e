import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import type { ScreenProps } from '../../navigation/types';
import { useGetAccountQuery } from '../../store/accountApi';
import { formatTime } from '../../utils/dates';
import { describePlanStatus } from './planStatus';

export function PlanScreen({ navigation }: ScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const accountQuery = useGetAccountQuery();

  function openBillingPage(url: string) {
    Linking.openURL(url).catch(() =>
      showToast(t('settings.plan.browserFailed'), 'error'),
    );
  }

  return (
    <Screen title={t('settings.plan.title')}>
      <ScrollContent onRefresh={accountQuery.refetch}>
        <QueryContent query={accountQuery}>
          {({ entitlement, entitlement: { manageUrl }, usage }) => (
            <>
              <EmptyState
                title={t(`settings.plan.names.${entitlement.tier}`)}
                message={describePlanStatus(entitlement) ?? ''}
              />
              {entitlement.isPremium && !entitlement.willRenew && (
                <Notice message={t('settings.plan.afterEnd')} />
              )}
              <Card>
                <KeyValueRow
                  label={t('settings.plan.dailyLimit')}
                  value={usage.dailyLimit}
                />
                <KeyValueRow
                  label={t('settings.plan.scansLeft')}
                  value={usage.scansLeft}
                />
                <KeyValueRow
                  label={t('settings.plan.reset')}
                  value={formatTime(usage.resetsAt)}
                />
              </Card>
              <ListCard>
                <ListRow
                  icon="workspace-premium"
                  label={t('settings.plan.change')}
                  onPress={() => navigation.navigate('Paywall')}
                />
                {manageUrl && (
                  <ListRow
                    icon="open-in-new"
                    label={t('settings.plan.manageBilling')}
                    onPress={() => openBillingPage(manageUrl)}
                  />
                )}
              </ListCard>
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

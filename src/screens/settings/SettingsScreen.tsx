import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { version } from '../../../package.json';
import { ListCard, Section } from '../../components/Card';
import { Disclaimer } from '../../components/Disclaimer';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent, TabScreen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useGetAccountQuery } from '../../store/accountApi';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferencesSlice';
import { NotificationsRow, usePendingScans } from '../scan';
import { AccountActions } from './AccountActions';
import { AppearanceRow } from './AppearanceRow';
import { PlanCard } from './PlanCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const accountQuery = useGetAccountQuery();
  const account = accountQuery.data;
  const { displayCurrency } = useAppSelector(selectPreferences);
  const { unsentCount } = usePendingScans();

  return (
    <TabScreen title={t('settings.title')}>
      <ScrollContent className="px-3 pb-4" onRefresh={accountQuery.refetch}>
        <QueryContent
          query={accountQuery}
          skeleton={<Skeleton className="h-32" />}
        >
          {loadedAccount => <PlanCard account={loadedAccount} />}
        </QueryContent>
        <Section title={t('settings.sections.preferences')}>
          <ListCard>
            <ListRow
              icon="payments"
              label={t('settings.currency.title')}
              value={displayCurrency}
              onPress={() => navigate('Currency')}
            />
            <AppearanceRow />
            <NotificationsRow />
          </ListCard>
        </Section>
        <Section title={t('settings.sections.album')}>
          <ListCard>
            <ListRow
              icon="mail"
              label={t('account.link.title')}
              value={account && (account.recoveryEmail ?? t('settings.notSet'))}
              onPress={() => navigate('RecoveryEmail')}
            />
            <ListRow
              icon="cloud-upload"
              label={t('settings.pendingUploads')}
              value={
                unsentCount > 0
                  ? String(unsentCount)
                  : t('settings.noPendingUploads')
              }
              onPress={() => navigate('PendingUploads')}
            />
            <ListRow
              icon="file-download"
              label={t('settings.export.title')}
              onPress={() => navigate('Export')}
            />
          </ListCard>
        </Section>
        <Section title={t('settings.sections.about')}>
          <ListCard>
            <ListRow
              icon="privacy-tip"
              label={t('settings.storedData.title')}
              onPress={() => navigate('StoredData')}
            />
            <ListRow
              icon="description"
              label={t('settings.licenses.title')}
              onPress={() => navigate('Licenses')}
            />
          </ListCard>
        </Section>
        <AccountActions
          unsentScanCount={unsentCount}
          hasSubscription={account?.entitlement.willRenew ?? false}
        />
        <Disclaimer />
        <Text variant="caption" color="secondary" className="text-center">
          {t('settings.version', { version })}
        </Text>
      </ScrollContent>
    </TabScreen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { ScreenProps } from '../../navigation/types';
import {
  useGetAccountQuery,
  useRemoveRecoveryEmailMutation,
  useRevokeOtherDevicesMutation,
} from '../../store/accountApi';
import type { Schemas } from '../../types';
import { EmailVerification } from './EmailVerification';

interface LinkedEmailProps {
  email: string;
  hasOtherDevices: boolean;
  onChange: () => void;
}

function LinkedEmail({ email, hasOtherDevices, onChange }: LinkedEmailProps) {
  const { t } = useTranslation();
  const confirmAction = useConfirmedAction();
  const [removeEmail] = useRemoveRecoveryEmailMutation();
  const [revokeOtherDevices] = useRevokeOtherDevicesMutation();

  function confirm(
    key: 'remove' | 'otherDevices',
    action: () => Promise<void>,
  ) {
    confirmAction({
      isDestructive: true,
      title: t(`account.${key}.title`),
      message: t(`account.${key}.message`),
      confirmLabel: t(`account.${key}.confirm`),
      successMessage: t(`account.${key}.done`),
      action,
    });
  }

  return (
    <>
      <EmptyState
        icon="verified-user"
        title={t('account.protected.heading')}
        message={t('account.protected.message', { email })}
      />
      <ListCard>
        <ListRow
          icon="edit"
          label={t('account.protected.change')}
          onPress={onChange}
        />
        {hasOtherDevices && (
          <ListRow
            icon="phonelink-erase"
            label={t('account.otherDevices.label')}
            onPress={() =>
              confirm('otherDevices', () => revokeOtherDevices().unwrap())
            }
          />
        )}
        <ListRow
          isDestructive
          icon="link-off"
          label={t('account.remove.label')}
          onPress={() => confirm('remove', () => removeEmail().unwrap())}
        />
      </ListCard>
    </>
  );
}

export function RecoveryEmailScreen({
  navigation,
}: ScreenProps<'RecoveryEmail'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const accountQuery = useGetAccountQuery();
  const [isChanging, setIsChanging] = useState(false);

  function handleVerified(outcome: Schemas['RecoveryResult']['outcome']) {
    showToast(t(`account.outcomes.${outcome}`));
    navigation.goBack();
  }

  return (
    <Screen title={t('account.link.title')}>
      <ScrollContent>
        <QueryContent query={accountQuery}>
          {account =>
            account.recoveryEmail === null || isChanging ? (
              <EmailVerification purpose="link" onVerified={handleVerified} />
            ) : (
              <LinkedEmail
                email={account.recoveryEmail}
                hasOtherDevices={account.deviceCount > 1}
                onChange={() => setIsChanging(true)}
              />
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/Dialog';
import { Screen, ScrollContent } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../types';
import { EmailVerification } from './EmailVerification';

export function RestoreAlbumScreen({
  navigation,
}: ScreenProps<'RestoreAlbum'>) {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const showToast = useToast();

  function handleVerified(
    outcome: Schemas['RecoveryResult']['outcome'],
    email: string,
  ) {
    navigation.goBack();
    if (outcome === 'restored') {
      showToast(t('account.outcomes.restored'));
    } else {
      showDialog({
        icon: 'search-off',
        title: t('account.nothingToRestore.title'),
        message: t('account.nothingToRestore.message', { email }),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    }
  }

  return (
    <Screen title={t('account.restore.title')}>
      <ScrollContent>
        <EmailVerification purpose="restore" onVerified={handleVerified} />
      </ScrollContent>
    </Screen>
  );
}

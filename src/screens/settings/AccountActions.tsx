import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppDispatch } from '../../store/hooks';
import { deleteAccount, signOut } from '../../store/session';

interface Props {
  unsentScanCount: number;
  hasSubscription: boolean;
}

export function AccountActions({ unsentScanCount, hasSubscription }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmedAction();

  function confirmSignOut() {
    const hasUnsentScans = unsentScanCount > 0;
    confirmAction({
      icon: 'logout',
      isDestructive: hasUnsentScans,
      title: t('settings.signOut.title'),
      message: hasUnsentScans
        ? t('settings.signOut.unsentMessage', { count: unsentScanCount })
        : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.label'),
      action: () => dispatch(signOut()),
    });
  }

  function confirmDeletion() {
    const paragraphs = [
      t('settings.deleteAccount.message'),
      hasSubscription && t('settings.deleteAccount.subscriptionWarning'),
    ];
    confirmAction({
      icon: 'delete-forever',
      isDestructive: true,
      title: t('settings.deleteAccount.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('settings.deleteAccount.confirm'),
      successMessage: t('settings.deleteAccount.done'),
      action: () => dispatch(deleteAccount()),
    });
  }

  return (
    <ListCard>
      <ListRow
        icon="logout"
        label={t('settings.signOut.label')}
        hasChevron={false}
        onPress={confirmSignOut}
      />
      <ListRow
        isDestructive
        icon="delete-forever"
        label={t('settings.deleteAccount.label')}
        hasChevron={false}
        onPress={confirmDeletion}
      />
    </ListCard>
  );
}

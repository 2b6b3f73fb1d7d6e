import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../components/Dialog';
import { useGetAccountQuery } from '../../store/accountApi';
import { formatTime } from '../../utils/dates';

/** Returns a function that opens the Paywall for a free user, and shows a subscriber the reset time. */
export function useShowDailyLimit(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { data: account } = useGetAccountQuery();

  return () => {
    if (account?.entitlement.isPremium) {
      const { dailyLimit, resetsAt } = account.usage;
      showDialog({
        icon: 'schedule',
        title: t('scan.limit.title'),
        message: t('scan.limit.message', {
          limit: dailyLimit,
          time: formatTime(resetsAt),
        }),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    } else {
      navigation.navigate('Paywall');
    }
  };
}

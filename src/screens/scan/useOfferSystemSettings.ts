import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useDialog, type DialogOptions } from '../../components/Dialog';

/** Returns a function that explains a denied permission and opens the system settings on request. */
export function useOfferSystemSettings() {
  const { t } = useTranslation();
  const showDialog = useDialog();

  return async (
    explanation: Pick<DialogOptions, 'icon' | 'title' | 'message'>,
  ) => {
    const isConfirmed = await showDialog({
      ...explanation,
      confirmLabel: t('scan.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await Linking.openSettings();
    }
  };
}

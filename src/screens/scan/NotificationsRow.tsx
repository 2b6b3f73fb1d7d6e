import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components/ListRow';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  preferencesChanged,
  selectPreferences,
} from '../../store/preferencesSlice';
import { useIsAppInForeground } from './useIsAppInForeground';
import { useOfferSystemSettings } from './useOfferSystemSettings';

/** The Settings switch. It is on only if both the user's preference and the system permit notifications. */
export function NotificationsRow() {
  const { t } = useTranslation();
  const { notifications, crashReports } = useServices();
  const dispatch = useAppDispatch();
  const offerSystemSettings = useOfferSystemSettings();
  const isFocused = useIsFocused();
  const isAppInForeground = useIsAppInForeground();
  const { areNotificationsEnabled } = useAppSelector(selectPreferences);
  const [isPermitted, setIsPermitted] = useState(true);

  useEffect(() => {
    if (isFocused && isAppInForeground) {
      notifications
        .isPermitted()
        .then(setIsPermitted, crashReports.reportError);
    }
  }, [notifications, crashReports, isFocused, isAppInForeground]);

  async function setEnabled(isEnabled: boolean) {
    dispatch(preferencesChanged({ areNotificationsEnabled: isEnabled }));
    if (!isEnabled) {
      return;
    }
    const isGranted = await notifications.requestPermission();
    setIsPermitted(isGranted);
    if (!isGranted) {
      await offerSystemSettings({
        icon: 'notifications-off',
        title: t('scan.notifications.deniedTitle'),
        message: t('scan.notifications.deniedMessage'),
      });
    }
  }

  return (
    <SwitchRow
      icon="notifications"
      label={t('scan.notifications.settingLabel')}
      description={t('scan.notifications.settingDescription')}
      value={areNotificationsEnabled && isPermitted}
      onValueChange={setEnabled}
    />
  );
}

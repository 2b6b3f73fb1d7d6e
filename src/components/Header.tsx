import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from './FocusedStatusBar';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The solid blue header of a pushed screen. */
export function Header({ title, actions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="bg-accent" style={{ paddingTop: top }}>
      <FocusedStatusBar isOnDark />
      <View className="min-h-14 flex-row items-center px-1.5">
        <IconButton
          icon="arrow-back"
          color="on-brand"
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
        />
        <Text
          role="heading"
          variant="heading"
          color="on-brand"
          numberOfLines={2}
          className="flex-1 p-1.5"
        >
          {title}
        </Text>
        {actions}
      </View>
    </View>
  );
}

/** The serif header of a tab. */
export function TabHeader({ title, actions }: HeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top }}>
      <FocusedStatusBar />
      <View className="min-h-14 flex-row items-center pl-4 pr-1.5">
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
    </View>
  );
}

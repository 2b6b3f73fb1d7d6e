import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useAccountSync } from '../hooks/useAccountSync';
import { AlbumScreen } from '../screens/album/AlbumScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  {
    name: 'Album',
    icon: 'collections-bookmark',
    titleKey: 'album.title',
    component: AlbumScreen,
  },
  {
    name: 'Insights',
    icon: 'bar-chart',
    titleKey: 'insights.title',
    component: InsightsScreen,
  },
  {
    name: 'Settings',
    icon: 'settings',
    titleKey: 'settings.title',
    component: SettingsScreen,
  },
] as const;

/** Unlike the default bar, this one grows with the user's text size. */
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon, titleKey }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={t(titleKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
          >
            <Icon name={icon} color={color} />
            <Text variant="captionMedium" color={color}>
              {t(titleKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function Tabs() {
  useAccountSync();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

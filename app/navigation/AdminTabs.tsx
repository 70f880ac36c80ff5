import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertsScreen } from '@/app/admin/AlertsScreen';
import { MapScreen } from '@/app/admin/MapScreen';
import { PlacesScreen } from '@/app/admin/PlacesScreen';
import { RoutesScreen } from '@/app/admin/RoutesScreen';
import { TeamScreen } from '@/app/admin/TeamScreen';
import { TabBar, type TabIconName } from '@/components/ui';
import { useUnreadAlertBadge } from '@/hooks/useUnreadAlertBadge';
import type { AdminTabParams } from '@/types/navigation';

const Tab = createBottomTabNavigator<AdminTabParams>();

const TAB_ICONS: Record<keyof AdminTabParams, TabIconName> = {
  Routes: 'git-branch',
  Places: 'location',
  Map: 'navigate',
  Team: 'people',
  Alerts: 'notifications',
};

export function AdminTabs(): ReactElement {
  const { t } = useTranslation();
  const unreadAlertBadge = useUnreadAlertBadge();
  return (
    <Tab.Navigator
      initialRouteName="Map"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
    >
      <Tab.Screen name="Routes" component={RoutesScreen} options={{ title: t('tabs.routes') }} />
      <Tab.Screen name="Places" component={PlacesScreen} options={{ title: t('tabs.places') }} />
      <Tab.Screen name="Map" component={MapScreen} options={{ title: t('tabs.map') }} />
      <Tab.Screen name="Team" component={TeamScreen} options={{ title: t('tabs.team') }} />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{ title: t('tabs.alerts'), tabBarBadge: unreadAlertBadge }}
      />
    </Tab.Navigator>
  );
}

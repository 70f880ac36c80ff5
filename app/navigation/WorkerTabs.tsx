import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileScreen } from '@/app/account/ProfileScreen';
import { MyHoursScreen } from '@/app/worker/MyHoursScreen';
import { TodayScreen } from '@/app/worker/TodayScreen';
import { TabBar, type TabIconName } from '@/components/ui';
import type { WorkerTabParams } from '@/types/navigation';

const Tab = createBottomTabNavigator<WorkerTabParams>();

const TAB_ICONS: Record<keyof WorkerTabParams, TabIconName> = { MyHours: 'time', Today: 'navigate', Profile: 'person' };

export function WorkerTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      initialRouteName="Today"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
    >
      <Tab.Screen name="MyHours" component={MyHoursScreen} options={{ title: t('tabs.myHours') }} />
      <Tab.Screen name="Today" component={TodayScreen} options={{ title: t('tabs.today') }} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={{ title: t('tabs.profile') }} />
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '../features/account/screens/AccountScreen';
import { DashboardScreen } from '../features/dashboard/screens/DashboardScreen';
import { headerlessLayout } from './layouts';
import { tab, useTabOptions } from './options';
import type { StaffTabRoutes } from './routes';

const Tabs = createBottomTabNavigator<StaffTabRoutes>();

export function StaffTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator screenOptions={useTabOptions()} screenLayout={headerlessLayout}>
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={tab(t('dashboard.title'), 'people-outline', 'people')}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={tab(t('account.title'), 'person-outline', 'person')}
      />
    </Tabs.Navigator>
  );
}

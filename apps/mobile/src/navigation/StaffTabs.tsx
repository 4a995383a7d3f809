import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '#features/accounts/settings/screens/AccountScreen.tsx';
import { ClinicScreen } from '#features/clinic/screens/ClinicScreen.tsx';
import { useStaffNotifications } from '#features/notifications/useNotifications.ts';
import { ResultsScreen } from '#features/results/screens/ResultsScreen.tsx';
import { DashboardScreen } from '#features/worklist/dashboard/screens/DashboardScreen.tsx';
import { useProfile } from '#store/hooks.ts';
import { headerlessLayout } from './layouts';
import { tab, useTabOptions } from './options';
import type { StaffTabRoutes } from './routes';
import { useInterruptedScreens } from './useInterruptedScreens';

const Tabs = createBottomTabNavigator<StaffTabRoutes>();

export function StaffTabs(): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  useInterruptedScreens();
  useStaffNotifications();
  return (
    <Tabs.Navigator screenOptions={useTabOptions()} screenLayout={headerlessLayout}>
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={tab(t('dashboard.title'), 'people-outline', 'people')}
      />
      <Tabs.Screen
        name="Results"
        component={ResultsScreen}
        options={tab(t('results.title'), 'stats-chart-outline', 'stats-chart')}
      />
      {user.role === 'admin' && (
        <Tabs.Screen
          name="Clinic"
          component={ClinicScreen}
          options={tab(t('clinic.title'), 'business-outline', 'business')}
        />
      )}
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={tab(t('account.title'), 'person-outline', 'person')}
      />
    </Tabs.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '#features/accounts/settings/screens/AccountScreen.tsx';
import { LibraryScreen } from '#features/library/screens/LibraryScreen.tsx';
import { useMemberNotifications } from '#features/notifications/useNotifications.ts';
import { ProgressScreen } from '#features/readings/progress/screens/ProgressScreen.tsx';
import { TodayScreen } from '#features/today/screens/TodayScreen.tsx';
import { useUnreadUpdates } from '#features/updates/readState.ts';
import { UpdatesScreen } from '#features/updates/screens/UpdatesScreen.tsx';
import { headerlessLayout } from './layouts';
import { tab, useTabOptions } from './options';
import type { MemberTabRoutes } from './routes';

const Tabs = createBottomTabNavigator<MemberTabRoutes>();

export function MemberTabs(): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadUpdates().length;
  const unreadBadge = unread > 0 && {
    tabBarBadge: '',
    tabBarAccessibilityLabel: t('updates.titleWithUnread', { total: unread }),
  };
  useMemberNotifications();
  return (
    <Tabs.Navigator screenOptions={useTabOptions()} screenLayout={headerlessLayout}>
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={tab(t('today.title'), 'sunny-outline', 'sunny')}
      />
      <Tabs.Screen
        name="Library"
        component={LibraryScreen}
        options={tab(t('library.title'), 'book-outline', 'book')}
      />
      <Tabs.Screen
        name="Progress"
        component={ProgressScreen}
        options={{
          ...tab(t('progress.title'), 'stats-chart-outline', 'stats-chart'),
          // Otherwise each tick on Today would wait for every chart to be drawn out of sight.
          freezeOnBlur: true,
        }}
      />
      <Tabs.Screen
        name="Updates"
        component={UpdatesScreen}
        options={{
          ...tab(t('updates.title'), 'chatbubbles-outline', 'chatbubbles'),
          ...unreadBadge,
        }}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={tab(t('account.title'), 'person-outline', 'person')}
      />
    </Tabs.Navigator>
  );
}

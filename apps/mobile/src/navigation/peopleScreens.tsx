import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { AuditLogScreen } from '#features/privacy/auditLog/screens/AuditLogScreen.tsx';
import { AuditSearchScreen } from '#features/privacy/auditLog/screens/AuditSearchScreen.tsx';
import { DeletionRequestsScreen } from '#features/privacy/deletion/screens/DeletionRequestsScreen.tsx';
import { InviteStaffScreen } from '#features/staff/screens/InviteStaffScreen.tsx';
import { StaffListScreen } from '#features/staff/screens/StaffListScreen.tsx';
import { StaffMemberScreen } from '#features/staff/screens/StaffMemberScreen.tsx';
import { underHeaderLayout } from './layouts';
import type { StaffRoutes } from './routes';

const Stack = createNativeStackNavigator<StaffRoutes>();

/** An administrator's screens for staff and privacy. */
export function peopleScreens(t: TFunction): ReactElement {
  return (
    <Stack.Group screenLayout={underHeaderLayout}>
      <Stack.Screen
        name="StaffList"
        component={StaffListScreen}
        options={{ title: t('clinic.staff') }}
      />
      <Stack.Screen
        name="StaffMember"
        component={StaffMemberScreen}
        options={{ title: t('staff.member') }}
      />
      <Stack.Screen
        name="InviteStaff"
        component={InviteStaffScreen}
        options={{ title: t('staff.invite') }}
      />
      <Stack.Screen
        name="DeletionRequests"
        component={DeletionRequestsScreen}
        options={{ title: t('clinic.deletions') }}
      />
      <Stack.Screen
        name="AuditSearch"
        component={AuditSearchScreen}
        options={{ title: t('clinic.audit') }}
      />
      <Stack.Screen
        name="AuditLog"
        component={AuditLogScreen}
        options={({ route }) => ({ title: route.params.name })}
      />
    </Stack.Group>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { OpeningHoursScreen } from '#features/clinic/openingHours/screens/OpeningHoursScreen.tsx';
import { ProviderColorScreen } from '#features/clinic/settings/screens/ProviderColorScreen.tsx';
import { ProviderCountryScreen } from '#features/clinic/settings/screens/ProviderCountryScreen.tsx';
import { ProviderDetailsScreen } from '#features/clinic/settings/screens/ProviderDetailsScreen.tsx';
import { ProviderScreen } from '#features/clinic/settings/screens/ProviderScreen.tsx';
import { ProviderTimeZoneScreen } from '#features/clinic/settings/screens/ProviderTimeZoneScreen.tsx';
import { NewTermsScreen } from '#features/clinic/terms/screens/NewTermsScreen.tsx';
import { TermsVersionScreen } from '#features/clinic/terms/screens/TermsVersionScreen.tsx';
import { TermsVersionsScreen } from '#features/clinic/terms/screens/TermsVersionsScreen.tsx';
import { AuditLogScreen } from '#features/privacy/auditLog/screens/AuditLogScreen.tsx';
import { AuditSearchScreen } from '#features/privacy/auditLog/screens/AuditSearchScreen.tsx';
import { DeletionRequestsScreen } from '#features/privacy/deletion/screens/DeletionRequestsScreen.tsx';
import { InviteStaffScreen } from '#features/staff/screens/InviteStaffScreen.tsx';
import { StaffListScreen } from '#features/staff/screens/StaffListScreen.tsx';
import { StaffMemberScreen } from '#features/staff/screens/StaffMemberScreen.tsx';
import { underHeaderLayout } from './layouts';
import type { StaffRoutes } from './routes';

const Stack = createNativeStackNavigator<StaffRoutes>();

/** An administrator's screens for the provider's settings, terms, staff and privacy. */
export function clinicScreens(t: TFunction): ReactElement {
  return (
    <Stack.Group screenLayout={underHeaderLayout}>
      <Stack.Screen
        name="Provider"
        component={ProviderScreen}
        options={{ title: t('provider.title') }}
      />
      <Stack.Screen
        name="ProviderDetails"
        component={ProviderDetailsScreen}
        options={{ title: t('provider.details') }}
      />
      <Stack.Screen
        name="OpeningHours"
        component={OpeningHoursScreen}
        options={{ title: t('openingHours.title') }}
      />
      <Stack.Screen
        name="ProviderColor"
        component={ProviderColorScreen}
        options={{ title: t('provider.color') }}
      />
      <Stack.Screen
        name="ProviderTimeZone"
        component={ProviderTimeZoneScreen}
        options={{ title: t('provider.timeZone') }}
      />
      <Stack.Screen
        name="ProviderCountry"
        component={ProviderCountryScreen}
        options={{ title: t('provider.country') }}
      />
      <Stack.Screen
        name="TermsVersions"
        component={TermsVersionsScreen}
        options={{ title: t('terms.title') }}
      />
      <Stack.Screen
        name="TermsVersion"
        component={TermsVersionScreen}
        options={({ route }) => ({
          title: t('terms.version', { version: route.params.version }),
        })}
      />
      <Stack.Screen
        name="NewTerms"
        component={NewTermsScreen}
        options={{ title: t('terms.newVersion') }}
      />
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

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { AcceptedTermsScreen } from '#features/accounts/consent/screens/AcceptedTermsScreen.tsx';
import { ChangePasswordScreen } from '#features/accounts/settings/screens/ChangePasswordScreen.tsx';
import { ProfileScreen } from '#features/accounts/settings/screens/ProfileScreen.tsx';
import { RecordViewersScreen } from '#features/privacy/auditLog/screens/RecordViewersScreen.tsx';
import { RequestDeletionScreen } from '#features/privacy/deletion/screens/RequestDeletionScreen.tsx';
import { ExportRecordScreen } from '#features/records/screens/ExportRecordScreen.tsx';
import { outsideSpaceLayout } from './layouts';
import type { AccountRoutes } from './routes';

const Stack = createNativeStackNavigator<AccountRoutes>();

/** Every stack behind the sign-in has these, so that nobody is kept from their own account. */
export function accountScreens(t: TFunction): ReactElement {
  return (
    <Stack.Group screenLayout={outsideSpaceLayout} screenOptions={{ headerShown: true }}>
      <Stack.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t('account.profile') }}
      />
      <Stack.Screen
        name="ChangePassword"
        component={ChangePasswordScreen}
        options={{ title: t('account.changePassword') }}
      />
      <Stack.Screen
        name="AcceptedTerms"
        component={AcceptedTermsScreen}
        options={{ title: t('account.terms') }}
      />
      <Stack.Screen
        name="RecordViewers"
        component={RecordViewersScreen}
        options={{ title: t('audit.viewersTitle') }}
      />
      <Stack.Screen
        name="RequestDeletion"
        component={RequestDeletionScreen}
        options={{ title: t('deletion.title') }}
      />
      <Stack.Screen
        name="ExportRecord"
        component={ExportRecordScreen}
        options={{ title: t('records.title') }}
      />
    </Stack.Group>
  );
}

import { isOnStaff } from '@mendalong/shared/rules/roles';
import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { InterruptionSheet } from '#components/ui/InterruptionSheet.tsx';
import { UpdateNeededScreen } from '#features/accounts/appUpdate/screens/UpdateNeededScreen.tsx';
import { ConsentScreen } from '#features/accounts/consent/screens/ConsentScreen.tsx';
import { InviteCodeScreen } from '#features/accounts/join/screens/InviteCodeScreen.tsx';
import { JoinScreen } from '#features/accounts/join/screens/JoinScreen.tsx';
import { NoSpaceScreen } from '#features/accounts/settings/screens/NoSpaceScreen.tsx';
import { ResetPasswordScreen } from '#features/accounts/signIn/screens/ResetPasswordScreen.tsx';
import { SignInScreen } from '#features/accounts/signIn/screens/SignInScreen.tsx';
import { SmsSignInScreen } from '#features/accounts/signIn/screens/SmsSignInScreen.tsx';
import { StartScreen } from '#features/accounts/start/screens/StartScreen.tsx';
import { ProfileContext, useConnection, useSession, useStores } from '#store/hooks.ts';
import { currentSpace, type Session } from '#store/session.ts';
import { accountScreens } from './accountScreens';
import { headerlessLayout, underHeaderLayout } from './layouts';
import { MemberNavigator } from './MemberNavigator';
import { navigationTheme, useStackOptions } from './options';
import type { EntranceRoutes } from './routes';
import { StaffNavigator } from './StaffNavigator';

const Stack = createNativeStackNavigator<EntranceRoutes>();

/** Sliding away would show these screens to whoever signs out from the lock screen. */
const GONE_AT_ONCE = { animation: 'none' } as const;

type Area = 'join' | 'signIn' | 'consent' | 'staff' | 'member';

function areaFor({ inviteCode, profile }: Session): Area {
  if (inviteCode !== null) return 'join';
  if (!profile) return 'signIn';
  if (profile.needsConsent && !profile.hasAcceptedEarlierTerms) return 'consent';
  return isOnStaff(profile.user.role) ? 'staff' : 'member';
}

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const stackOptions = useStackOptions();
  const isRestored = useSession((session) => session.isRestored);
  const profile = useSession((session) => session.profile);
  const inviteCode = useSession((session) => session.inviteCode);
  const area = useSession(areaFor);
  const space = useSession(currentSpace);
  const needsUpdate = useConnection((connection) => connection.needsUpdate);
  const timesGivenUp = useStore(useStores().unsavedInput, (input) => input.timesGivenUp);
  const hasConsentScreen = area !== 'join' && profile?.needsConsent === true;
  const hasNoAccountTab = hasConsentScreen || (area === 'member' && !space);

  if (!isRestored) return <StartScreen />;
  return (
    <ProfileContext value={profile}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <NavigationContainer
        key={timesGivenUp}
        initialState={timesGivenUp === 0 ? initialState : undefined}
        theme={navigationTheme(theme)}
      >
        <Stack.Navigator screenOptions={{ ...stackOptions, headerShown: false }}>
          {inviteCode !== null && (
            <Stack.Screen name="Join" layout={headerlessLayout}>
              {() => <JoinScreen key={inviteCode} code={inviteCode} />}
            </Stack.Screen>
          )}
          {area === 'signIn' && (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} layout={headerlessLayout} />
              <Stack.Group screenLayout={underHeaderLayout} screenOptions={{ headerShown: true }}>
                <Stack.Screen
                  name="SmsSignIn"
                  component={SmsSignInScreen}
                  options={{ title: t('signIn.sms.title') }}
                />
                <Stack.Screen
                  name="ResetPassword"
                  component={ResetPasswordScreen}
                  options={{ title: t('signIn.reset.title') }}
                />
              </Stack.Group>
            </>
          )}
          {area === 'staff' && (
            <Stack.Screen name="Staff" component={StaffNavigator} options={GONE_AT_ONCE} />
          )}
          {area === 'member' && space && (
            <Stack.Screen name="Member" navigationKey={space.enrolmentId} options={GONE_AT_ONCE}>
              {() => <MemberNavigator space={space} />}
            </Stack.Screen>
          )}
          {area === 'member' && !space && (
            <Stack.Screen name="NoSpace" component={NoSpaceScreen} layout={headerlessLayout} />
          )}
          {/* These open over the screens above, which stay as they are, and close with them. */}
          <Stack.Group navigationKey={space?.enrolmentId ?? area}>
            {hasConsentScreen && (
              <Stack.Screen name="Consent" component={ConsentScreen} layout={headerlessLayout} />
            )}
            {needsUpdate && (
              <Stack.Screen
                name="UpdateNeeded"
                component={UpdateNeededScreen}
                layout={headerlessLayout}
              />
            )}
            {(area === 'signIn' || area === 'member') && (
              <Stack.Screen
                name="InviteCode"
                component={InviteCodeScreen}
                layout={underHeaderLayout}
                options={{ headerShown: true, title: t('join.title') }}
              />
            )}
            {hasNoAccountTab && accountScreens(t)}
          </Stack.Group>
        </Stack.Navigator>
        <InterruptionSheet />
      </NavigationContainer>
    </ProfileContext>
  );
}

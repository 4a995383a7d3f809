import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolPatientScreen } from '#features/episodes/enrolling/screens/EnrolPatientScreen.tsx';
import { CorrectDetailsScreen } from '#features/episodes/patient/screens/CorrectDetailsScreen.tsx';
import { PatientDetailScreen } from '#features/episodes/patient/screens/PatientDetailScreen.tsx';
import { StartDateScreen } from '#features/episodes/patient/screens/StartDateScreen.tsx';
import { ImportRosterScreen } from '#features/episodes/roster/screens/ImportRosterScreen.tsx';
import { AvailabilityScreen } from '#features/staff/availability/screens/AvailabilityScreen.tsx';
import { useProfile } from '#store/hooks.ts';
import { accountScreens } from './accountScreens';
import { clinicScreens } from './clinicScreens';
import { underHeaderLayout } from './layouts';
import { useStackOptions } from './options';
import { pathwayScreens } from './pathwayScreens';
import { patientRecordScreens } from './patientRecordScreens';
import type { StaffRoutes } from './routes';
import { StaffTabs } from './StaffTabs';

const Stack = createNativeStackNavigator<StaffRoutes>();

export function StaffNavigator(): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="StaffTabs" component={StaffTabs} options={{ headerShown: false }} />
      <Stack.Group screenLayout={underHeaderLayout}>
        <Stack.Screen
          name="EnrolPatient"
          component={EnrolPatientScreen}
          options={{ title: t('enrol.title') }}
        />
        <Stack.Screen
          name="ImportRoster"
          component={ImportRosterScreen}
          options={{ title: t('roster.title') }}
        />
        <Stack.Screen
          name="PatientDetail"
          component={PatientDetailScreen}
          options={{ title: t('patient.title') }}
        />
        <Stack.Screen
          name="StartDate"
          component={StartDateScreen}
          options={{ title: t('planChange.changeStartDate') }}
        />
        <Stack.Screen
          name="CorrectDetails"
          component={CorrectDetailsScreen}
          options={{ title: t('patient.correctDetails') }}
        />
        <Stack.Screen
          name="Availability"
          component={AvailabilityScreen}
          options={{ title: t('availability.title') }}
        />
      </Stack.Group>
      {patientRecordScreens(t)}
      {user.role === 'admin' && pathwayScreens(t)}
      {user.role === 'admin' && clinicScreens(t)}
      {accountScreens(t)}
    </Stack.Navigator>
  );
}

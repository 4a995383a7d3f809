import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertHistoryScreen } from '../features/alerts/screens/AlertHistoryScreen';
import { AvailabilityScreen } from '../features/availability/screens/AvailabilityScreen';
import { PatientCircleScreen } from '../features/circle/screens/PatientCircleScreen';
import { PatientEducationScreen } from '../features/education/screens/PatientEducationScreen';
import { EnrolPatientScreen } from '../features/enrol/screens/EnrolPatientScreen';
import { PatientReadingsScreen } from '../features/measurements/screens/PatientReadingsScreen';
import { CorrectDetailsScreen } from '../features/patient/screens/CorrectDetailsScreen';
import { PatientAnswersScreen } from '../features/patient/screens/PatientAnswersScreen';
import { PatientDetailScreen } from '../features/patient/screens/PatientDetailScreen';
import { PatientTasksScreen } from '../features/patient/screens/PatientTasksScreen';
import { StartDateScreen } from '../features/patient/screens/StartDateScreen';
import { PatientProgressScreen } from '../features/progress/screens/PatientProgressScreen';
import { PatientThresholdsScreen } from '../features/thresholds/screens/PatientThresholdsScreen';
import { PatientThreadScreen } from '../features/updates/screens/PatientThreadScreen';
import { PatientUpdatesScreen } from '../features/updates/screens/PatientUpdatesScreen';
import { useProfile } from '../store/hooks';
import { accountScreens } from './accountScreens';
import { underHeaderLayout } from './layouts';
import { useStackOptions } from './options';
import { pathwayScreens } from './pathwayScreens';
import { peopleScreens } from './peopleScreens';
import { providerScreens } from './providerScreens';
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
          name="PatientTasks"
          component={PatientTasksScreen}
          options={{ title: t('patient.tasks') }}
        />
        <Stack.Screen
          name="PatientAnswers"
          component={PatientAnswersScreen}
          options={{ title: t('patient.answers') }}
        />
        <Stack.Screen
          name="PatientUpdates"
          component={PatientUpdatesScreen}
          options={{ title: t('updates.title') }}
        />
        <Stack.Screen
          name="PatientThread"
          component={PatientThreadScreen}
          options={{ title: t('updates.thread') }}
        />
        <Stack.Screen
          name="PatientEducation"
          component={PatientEducationScreen}
          options={{ title: t('education.title') }}
        />
        <Stack.Screen
          name="PatientProgress"
          component={PatientProgressScreen}
          options={{ title: t('progress.charts') }}
        />
        <Stack.Screen
          name="PatientReadings"
          component={PatientReadingsScreen}
          options={{ title: t('entry.readings') }}
        />
        <Stack.Screen
          name="PatientThresholds"
          component={PatientThresholdsScreen}
          options={{ title: t('thresholds.title') }}
        />
        <Stack.Screen
          name="PatientCircle"
          component={PatientCircleScreen}
          options={{ title: t('circle.title') }}
        />
        <Stack.Screen
          name="AlertHistory"
          component={AlertHistoryScreen}
          options={{ title: t('alerts.history') }}
        />
        <Stack.Screen
          name="Availability"
          component={AvailabilityScreen}
          options={{ title: t('availability.title') }}
        />
        {pathwayScreens(Stack, t)}
      </Stack.Group>
      {user.role === 'admin' && peopleScreens(t)}
      {user.role === 'admin' && providerScreens(t)}
      {accountScreens(t)}
    </Stack.Navigator>
  );
}

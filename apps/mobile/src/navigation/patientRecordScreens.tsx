import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { PatientCircleScreen } from '#features/circle/screens/PatientCircleScreen.tsx';
import { PatientBanner } from '#features/episodes/patient/components/PatientBanner.tsx';
import { EpisodeHistoryScreen } from '#features/episodes/patient/screens/EpisodeHistoryScreen.tsx';
import { PatientAnswersScreen } from '#features/episodes/patient/screens/PatientAnswersScreen.tsx';
import { PatientTasksScreen } from '#features/episodes/patient/screens/PatientTasksScreen.tsx';
import { PatientEducationScreen } from '#features/library/education/screens/PatientEducationScreen.tsx';
import { PatientReadingsScreen } from '#features/readings/measurements/screens/PatientReadingsScreen.tsx';
import { PatientProgressScreen } from '#features/readings/progress/screens/PatientProgressScreen.tsx';
import { PatientThreadScreen } from '#features/updates/screens/PatientThreadScreen.tsx';
import { PatientUpdatesScreen } from '#features/updates/screens/PatientUpdatesScreen.tsx';
import { AlertHistoryScreen } from '#features/worklist/alerts/screens/AlertHistoryScreen.tsx';
import { PatientThresholdsScreen } from '#features/worklist/thresholds/screens/PatientThresholdsScreen.tsx';
import { underHeaderLayout } from './layouts';
import type { StaffRoutes } from './routes';

const Stack = createNativeStackNavigator<StaffRoutes>();

/** The parts of one patient's record that staff open from Patient Detail. */
export function patientRecordScreens(t: TFunction): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen
        name="EpisodeHistory"
        layout={recordLayout}
        component={EpisodeHistoryScreen}
        options={{ title: t('patient.history') }}
      />
      <Stack.Screen
        name="PatientTasks"
        layout={recordLayout}
        component={PatientTasksScreen}
        options={{ title: t('patient.tasks') }}
      />
      <Stack.Screen
        name="PatientAnswers"
        layout={recordLayout}
        component={PatientAnswersScreen}
        options={{ title: t('patient.answers') }}
      />
      <Stack.Screen
        name="PatientUpdates"
        layout={recordLayout}
        component={PatientUpdatesScreen}
        options={{ title: t('updates.title') }}
      />
      <Stack.Screen
        name="PatientThread"
        layout={recordLayout}
        component={PatientThreadScreen}
        options={{ title: t('updates.thread') }}
      />
      <Stack.Screen
        name="PatientEducation"
        layout={recordLayout}
        component={PatientEducationScreen}
        options={{ title: t('education.title') }}
      />
      <Stack.Screen
        name="PatientProgress"
        layout={recordLayout}
        component={PatientProgressScreen}
        options={{ title: t('progress.charts') }}
      />
      <Stack.Screen
        name="PatientReadings"
        layout={recordLayout}
        component={PatientReadingsScreen}
        options={{ title: t('entry.readings') }}
      />
      <Stack.Screen
        name="PatientThresholds"
        layout={recordLayout}
        component={PatientThresholdsScreen}
        options={{ title: t('thresholds.title') }}
      />
      <Stack.Screen
        name="PatientCircle"
        layout={recordLayout}
        component={PatientCircleScreen}
        options={{ title: t('circle.title') }}
      />
      <Stack.Screen
        name="AlertHistory"
        layout={recordLayout}
        component={AlertHistoryScreen}
        options={{ title: t('alerts.history') }}
      />
    </Stack.Group>
  );
}

interface RecordLayoutProps {
  route: { params: { enrolmentId: string } };
  children: ReactElement;
}

function recordLayout({ route, children }: RecordLayoutProps): ReactElement {
  return underHeaderLayout({
    children: (
      <>
        <PatientBanner enrolmentId={route.params.enrolmentId} />
        {children}
      </>
    ),
  });
}

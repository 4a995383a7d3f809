import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { PatientBanner } from '#features/episodes/patient/components/PatientBanner.tsx';
import { PatientAnswersScreen } from '#features/episodes/patient/screens/PatientAnswersScreen.tsx';
import { PatientCircleScreen } from '#features/episodes/patient/screens/PatientCircleScreen.tsx';
import { PatientTasksScreen } from '#features/episodes/patient/screens/PatientTasksScreen.tsx';
import { PatientPlanScreen } from '#features/episodes/plan/screens/PatientPlanScreen.tsx';
import { PlanChangeScreen } from '#features/episodes/plan/screens/PlanChangeScreen.tsx';
import { PatientEducationScreen } from '#features/library/education/screens/PatientEducationScreen.tsx';
import { PatientReadingsScreen } from '#features/readings/measurements/screens/PatientReadingsScreen.tsx';
import { PatientMeasureScreen } from '#features/readings/progress/screens/PatientMeasureScreen.tsx';
import { PatientProgressScreen } from '#features/readings/progress/screens/PatientProgressScreen.tsx';
import { PatientPhotosScreen } from '#features/updates/screens/PatientPhotosScreen.tsx';
import { PatientThreadScreen } from '#features/updates/screens/PatientThreadScreen.tsx';
import { PatientUpdatesScreen } from '#features/updates/screens/PatientUpdatesScreen.tsx';
import { AlertHistoryScreen } from '#features/worklist/alerts/screens/AlertHistoryScreen.tsx';
import { ContactNotesScreen } from '#features/worklist/contactNotes/screens/ContactNotesScreen.tsx';
import { PatientThresholdsScreen } from '#features/worklist/thresholds/screens/PatientThresholdsScreen.tsx';
import { underHeaderLayout } from './layouts';
import type { PatientRecordRoutes } from './routes';

const Stack = createNativeStackNavigator<PatientRecordRoutes>();

/** The parts of one patient's record that staff open from Patient Detail. */
export function patientRecordScreens(t: TFunction): ReactElement {
  return (
    <Stack.Group screenLayout={recordLayout}>
      <Stack.Screen
        name="PatientPlan"
        component={PatientPlanScreen}
        options={{ title: t('patientPlan.title') }}
      />
      <Stack.Screen
        name="PlanChange"
        component={PlanChangeScreen}
        options={({ route }) => ({ title: t(`patientPlan.forms.${route.params.form}`) })}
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
        name="PatientPhotos"
        component={PatientPhotosScreen}
        options={{ title: t('patientPhotos.title') }}
      />
      <Stack.Screen
        name="PatientThread"
        component={PatientThreadScreen}
        options={{ title: t('updates.message') }}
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
        name="PatientMeasure"
        component={PatientMeasureScreen}
        options={{ title: t('progress.chart') }}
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
        name="ContactNotes"
        component={ContactNotesScreen}
        options={{ title: t('contactNotes.title') }}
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

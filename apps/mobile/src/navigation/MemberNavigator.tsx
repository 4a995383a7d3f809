import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CareCircleScreen } from '#features/circle/screens/CareCircleScreen.tsx';
import { SomethingWrongScreen } from '#features/help/screens/SomethingWrongScreen.tsx';
import { LibraryItemScreen } from '#features/library/screens/LibraryItemScreen.tsx';
import { NotificationSettingsScreen } from '#features/notifications/screens/NotificationSettingsScreen.tsx';
import { AddDeviceScreen } from '#features/readings/devices/screens/AddDeviceScreen.tsx';
import { DevicesScreen } from '#features/readings/devices/screens/DevicesScreen.tsx';
import { TakeReadingScreen } from '#features/readings/devices/screens/TakeReadingScreen.tsx';
import { WaitingReadingsScreen } from '#features/readings/devices/screens/WaitingReadingsScreen.tsx';
import { useImportOnReturn } from '#features/readings/healthStore/useImportOnReturn.ts';
import { EditEntryScreen } from '#features/readings/measurements/screens/EditEntryScreen.tsx';
import { EntryHistoryScreen } from '#features/readings/measurements/screens/EntryHistoryScreen.tsx';
import { LogEntryScreen } from '#features/readings/measurements/screens/LogEntryScreen.tsx';
import { MeasureScreen } from '#features/readings/progress/screens/MeasureScreen.tsx';
import { UnsentEntriesScreen } from '#features/sync/screens/UnsentEntriesScreen.tsx';
import { AssessmentScreen } from '#features/today/assessments/screens/AssessmentScreen.tsx';
import { TaskDetailScreen } from '#features/today/screens/TaskDetailScreen.tsx';
import { UpdateThreadScreen } from '#features/updates/screens/UpdateThreadScreen.tsx';
import { WriteMessageScreen } from '#features/updates/screens/WriteMessageScreen.tsx';
import { SpaceContext } from '#store/hooks.ts';
import { useOfflineCopies } from '#store/useOfflineCopies.ts';
import { accountScreens } from './accountScreens';
import { outsideSpaceLayout, underHeaderLayout } from './layouts';
import { MemberTabs } from './MemberTabs';
import { useStackOptions } from './options';
import type { MemberRoutes } from './routes';

const Stack = createNativeStackNavigator<MemberRoutes>();

/** The screens of a patient or a carer, inside one space. */
export function MemberNavigator({ space }: { space: SpaceSummary }): ReactElement {
  const { t } = useTranslation();
  useOfflineCopies();
  useImportOnReturn();
  return (
    <SpaceContext value={space}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="MemberTabs" component={MemberTabs} options={{ headerShown: false }} />
        <Stack.Group screenLayout={underHeaderLayout}>
          <Stack.Screen
            name="TaskDetail"
            component={TaskDetailScreen}
            options={{ title: t('task.title') }}
          />
          <Stack.Screen
            name="Assessment"
            component={AssessmentScreen}
            options={{ title: t('today.assessments') }}
          />
          <Stack.Screen
            name="SomethingWrong"
            component={SomethingWrongScreen}
            options={{ title: t('help.somethingWrong') }}
          />
          <Stack.Screen
            name="LibraryItem"
            component={LibraryItemScreen}
            options={({ route }) => ({ title: t(`library.kind.${route.params.kind}`) })}
          />
          <Stack.Screen
            name="Measure"
            component={MeasureScreen}
            options={{ title: t('progress.chart') }}
          />
          <Stack.Screen
            name="LogEntry"
            component={LogEntryScreen}
            options={{ title: t('entry.title') }}
          />
          <Stack.Screen
            name="EditEntry"
            component={EditEntryScreen}
            options={{ title: t('entry.editTitle') }}
          />
          <Stack.Screen
            name="EntryHistory"
            component={EntryHistoryScreen}
            options={{ title: t('entry.history') }}
          />
          <Stack.Screen
            name="Devices"
            component={DevicesScreen}
            options={{ title: t('devices.title') }}
          />
          <Stack.Screen
            name="AddDevice"
            component={AddDeviceScreen}
            options={{ title: t('devices.add') }}
          />
          <Stack.Screen
            name="TakeReading"
            component={TakeReadingScreen}
            options={{ title: t('devices.takeReading') }}
          />
          <Stack.Screen
            name="WaitingReadings"
            component={WaitingReadingsScreen}
            options={{ title: t('whose.title') }}
          />
          <Stack.Screen
            name="UnsentEntries"
            component={UnsentEntriesScreen}
            layout={outsideSpaceLayout}
            options={{ title: t('outbox.title') }}
          />
          <Stack.Screen
            name="WriteMessage"
            component={WriteMessageScreen}
            options={{ title: t('writing.screenTitle') }}
          />
          <Stack.Screen
            name="UpdateThread"
            component={UpdateThreadScreen}
            options={{ title: t('updates.thread') }}
          />
          <Stack.Screen
            name="NotificationSettings"
            component={NotificationSettingsScreen}
            options={{ title: t('notifications.title') }}
          />
          <Stack.Screen
            name="CareCircle"
            component={CareCircleScreen}
            options={{ title: t('circle.title') }}
          />
        </Stack.Group>
        {accountScreens(t)}
      </Stack.Navigator>
    </SpaceContext>
  );
}

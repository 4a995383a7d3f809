import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { patientProgressQuery } from '#services/api/progress.ts';
import { useServerData } from '#store/useServerData.ts';
import { ProgressOverview } from '../components/ProgressOverview';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientProgressScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const navigation = useNavigation();
  const progress = useServerData(patientProgressQuery(enrolmentId));
  if (!progress.data) return <PendingScreen source={progress} />;

  return (
    <Screen onRefresh={progress.refresh}>
      <OutOfDateNotice failure={progress.failure} />
      <ProgressOverview
        progress={progress.data}
        onOpen={(params) => navigation.navigate('PatientMeasure', { enrolmentId, ...params })}
      />
    </Screen>
  );
}

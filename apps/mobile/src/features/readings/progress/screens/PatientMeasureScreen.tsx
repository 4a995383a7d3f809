import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PendingScreen } from '#components/ui/Screen.tsx';
import { patientProgressQuery } from '#services/api/progress.ts';
import { useServerData } from '#store/useServerData.ts';
import { MeasureDetail } from '../components/MeasureDetail';
import type { MeasureParams } from '../components/ProgressOverview';

type Props = StaticScreenProps<MeasureParams & { enrolmentId: string }>;

export function PatientMeasureScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const navigation = useNavigation();
  const progress = useServerData(patientProgressQuery(enrolmentId));
  if (!progress.data) return <PendingScreen source={progress} />;

  return (
    <MeasureDetail
      progress={progress.data}
      source={progress}
      params={route.params}
      onOpenEntries={(type) => navigation.navigate('PatientReadings', { enrolmentId, type })}
    />
  );
}

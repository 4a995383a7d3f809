import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { OutOfDateNotice } from '../../../components/ui/OutOfDateNotice';
import { PendingScreen, Screen } from '../../../components/ui/Screen';
import { patientDetailQuery } from '../../../services/api/enrolments';
import { useCache } from '../../../store/hooks';
import { useServerData } from '../../../store/useServerData';
import { OpenAlerts } from '../../alerts/components/OpenAlerts';
import { UnansweredReplies } from '../../updates/components/UnansweredReplies';
import { InviteCard } from '../components/InviteCard';
import { PatientActions } from '../components/PatientActions';
import { PatientFacts } from '../components/PatientFacts';
import { PatientSummary } from '../components/PatientSummary';
import { RecordLinks } from '../components/RecordLinks';
import { TaskNotes } from '../components/TaskNotes';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientDetailScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const navigation = useNavigation();
  const markStale = useCache((cache) => cache.markStale);
  const detail = useServerData(patientDetailQuery(enrolmentId));
  const patient = detail.data;

  // The actions are a long scroll below the card that names the patient.
  useLayoutEffect(() => {
    if (patient) navigation.setOptions({ title: patient.name });
  }, [navigation, patient]);

  if (!patient) return <PendingScreen source={detail} />;

  const refreshAll = (): Promise<void> => {
    markStale();
    return detail.refresh();
  };

  return (
    <Screen onRefresh={refreshAll}>
      <OutOfDateNotice failure={detail.failure} />
      <PatientSummary patient={patient} />
      {patient.status === 'invited' && patient.invite ? (
        <InviteCard patient={patient} invite={patient.invite} />
      ) : (
        <OpenAlerts enrolmentId={enrolmentId} />
      )}
      <UnansweredReplies enrolmentId={enrolmentId} />
      <TaskNotes enrolmentId={enrolmentId} />
      <RecordLinks patient={patient} />
      {patient.purgeAt === null && <PatientActions patient={patient} />}
      <PatientFacts patient={patient} />
    </Screen>
  );
}

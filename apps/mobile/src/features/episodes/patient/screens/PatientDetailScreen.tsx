import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { WaitingQuestions } from '#features/library/education/components/WaitingQuestions.tsx';
import { UnansweredReplies } from '#features/updates/components/UnansweredReplies.tsx';
import { OpenAlerts } from '#features/worklist/alerts/components/OpenAlerts.tsx';
import { PatientContacts } from '#features/worklist/contactNotes/components/PatientContacts.tsx';
import { contactSummaryQuery } from '#services/api/contactNotes.ts';
import { patientDetailQuery } from '#services/api/enrolments.ts';
import { taskNotesQuery } from '#services/api/taskNotes.ts';
import { useCache } from '#store/hooks.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { useKeptData, useServerData } from '#store/useServerData.ts';
import { HistoryCard } from '../components/HistoryCard';
import { InviteCard } from '../components/InviteCard';
import { PatientActions } from '../components/PatientActions';
import { PatientFacts } from '../components/PatientFacts';
import { PatientSummary } from '../components/PatientSummary';
import { Readmissions } from '../components/Readmissions';
import { RecordLinks } from '../components/RecordLinks';
import { TaskNotes } from '../components/TaskNotes';

const LATEST_NOTES_SHOWN = 3;

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientDetailScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markStale = useCache((cache) => cache.markStale);
  const detail = useServerData(patientDetailQuery(enrolmentId));
  const notes = usePagedData(taskNotesQuery(enrolmentId));
  const toFollowUp = useKeptData(contactSummaryQuery(enrolmentId)).data?.toFollowUp ?? [];
  const patient = detail.data;

  // The actions are a long scroll below the card that names the patient.
  useLayoutEffect(() => {
    if (patient) navigation.setOptions({ title: patient.name });
  }, [navigation, patient]);

  if (!patient) return <PendingScreen source={detail} />;

  // Oldest first, so that a new note never slides under a thumb on its way to "Mark as seen".
  const waitingNotes = notes.data?.filter((note) => note.needsAnswer).reverse() ?? [];
  const otherNotes = notes.data?.filter((note) => !note.needsAnswer) ?? [];
  const hasOtherWork =
    patient.needsAnswer ||
    patient.needsTelling ||
    patient.unreadUrgentAt !== null ||
    toFollowUp.length > 0 ||
    waitingNotes.length > 0;
  const refreshAll = (): Promise<void> => {
    markStale();
    return detail.refresh();
  };

  return (
    <Screen onRefresh={refreshAll}>
      <OutOfDateNotice failure={detail.failure ?? notes.failure} />
      <PatientSummary patient={patient} />
      {patient.status === 'invited' && patient.invite ? (
        <InviteCard patient={patient} invite={patient.invite} />
      ) : (
        <OpenAlerts enrolmentId={enrolmentId} hasOtherWork={hasOtherWork} />
      )}
      <TaskNotes enrolmentId={enrolmentId} label={t('task.waitingNotes')} notes={waitingNotes} />
      <UnansweredReplies enrolmentId={enrolmentId} />
      <WaitingQuestions enrolmentId={enrolmentId} />
      <PatientContacts enrolmentId={enrolmentId} />
      <TaskNotes
        enrolmentId={enrolmentId}
        label={t('task.latestNotes')}
        notes={otherNotes.slice(0, LATEST_NOTES_SHOWN)}
      />
      <Readmissions patient={patient} />
      <RecordLinks patient={patient} />
      <HistoryCard enrolmentId={enrolmentId} />
      {patient.purgeAt === null && <PatientActions patient={patient} />}
      <PatientFacts patient={patient} />
    </Screen>
  );
}

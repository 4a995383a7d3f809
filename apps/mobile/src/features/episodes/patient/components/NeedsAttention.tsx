import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { WaitingQuestions } from '#features/library/education/components/WaitingQuestions.tsx';
import { StaffUpdateCard } from '#features/updates/components/StaffUpdateCard.tsx';
import { hasRunningPlan, needsAttention } from '../allClear';
import type { PatientParts } from '../usePatientParts';
import { InviteCard } from './InviteCard';
import { PlanNotices } from './PlanNotices';
import { TaskNoteCard } from './TaskNoteCard';
import { UntoldNotice } from './UntoldNotice';

interface Props {
  patient: PatientDetail;
  parts: PatientParts;
}

/** Everything but alerts that waits for staff. */
export function NeedsAttention({ patient, parts }: Props): ReactElement | null {
  const { enrolmentId, invite } = patient;
  const { t } = useTranslation();

  if (!needsAttention(patient)) return null;

  // Oldest first, so that a new note never slides under a thumb on its way to "Mark as seen".
  const notes = (parts.notes.data ?? []).filter((note) => note.needsAnswer).reverse();
  const threads = (parts.updates.data ?? []).filter(({ replies }) =>
    replies.some((reply) => reply.needsAnswer)
  );
  return (
    <Stack $gap="xs">
      <GroupLabel>{t('patient.needsAttention')}</GroupLabel>
      <UntoldNotice patient={patient} />
      {patient.status === 'invited' && invite && <InviteCard patient={patient} invite={invite} />}
      {notes.map((note) => (
        <TaskNoteCard key={note.id} enrolmentId={enrolmentId} note={note} />
      ))}
      {threads.map((update) => (
        <StaffUpdateCard key={update.id} enrolmentId={enrolmentId} update={update} />
      ))}
      <WaitingQuestions enrolmentId={enrolmentId} items={parts.education.data ?? []} />
      {hasRunningPlan(patient) && <PlanNotices patient={patient} />}
    </Stack>
  );
}

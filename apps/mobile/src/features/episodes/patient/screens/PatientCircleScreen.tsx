import type { CircleMember } from '@mendalong/shared/contracts/circle';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ReadOnlyCircle } from '#features/circle/components/ReadOnlyCircle.tsx';
import { CallAndNoteButton } from '#features/worklist/contactNotes/components/CallAndNoteButton.tsx';
import { patientCircleQuery } from '#services/api/circle.ts';
import { patientDetailQuery } from '#services/api/enrolments.ts';
import { useKeptData, useServerData } from '#store/useServerData.ts';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientCircleScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const circle = useServerData(patientCircleQuery(enrolmentId));
  const carers = useKeptData(patientDetailQuery(enrolmentId)).data?.carers;

  function renderCall({ id, name }: CircleMember): ReactElement | null {
    const phone = carers?.find(({ memberId }) => memberId === id)?.phone;
    if (!phone) return null;
    return <CallAndNoteButton enrolmentId={enrolmentId} phone={phone} carerName={name} />;
  }

  return <ReadOnlyCircle circle={circle} renderAction={renderCall} />;
}

import type { CircleMember } from '@mendalong/shared/contracts/circle';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ReadOnlyCircle } from '#features/circle/components/ReadOnlyCircle.tsx';
import { CallAndNoteButton } from '#features/worklist/contactNotes/components/CallAndNoteButton.tsx';
import { patientCircleQuery } from '#services/api/circle.ts';
import { useServerData } from '#store/useServerData.ts';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientCircleScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const circle = useServerData(patientCircleQuery(enrolmentId));

  // Until someone has joined, nothing shows that the number is theirs.
  function renderCall({ name, address, invite }: CircleMember): ReactElement | null {
    if (invite || !address?.startsWith('+')) return null;
    return <CallAndNoteButton enrolmentId={enrolmentId} phone={address} carerName={name} />;
  }

  return <ReadOnlyCircle circle={circle} renderAction={renderCall} />;
}

import type { Update } from '@mendalong/shared/contracts/updates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NeedsAnswerBadge, ReadershipBadges } from './staffBadges';
import { UpdateCard } from './UpdateCard';

interface Props {
  enrolmentId: string;
  update: Update;
}

export function StaffUpdateCard({ enrolmentId, update }: Props): ReactElement {
  const navigation = useNavigation();
  const unanswered = update.replies.find((reply) => reply.needsAnswer);
  return (
    <UpdateCard
      update={update}
      quoted={unanswered ?? update.replies.at(-1)}
      badge={unanswered ? <NeedsAnswerBadge /> : <ReadershipBadges update={update} />}
      onPress={() => navigation.navigate('PatientThread', { enrolmentId, updateId: update.id })}
    />
  );
}

import type { UpdateReply } from '@mendalong/shared/contracts/updates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { ButtonRow } from '#components/ui/ButtonRow.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { markReplyAnswered } from '#services/api/updates.ts';
import { useCanWriteTo } from '../useCanWriteTo';

interface Props {
  enrolmentId: string;
  reply: UpdateReply;
  onAnswer: () => void;
}

export function ReplyActions({ enrolmentId, reply, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const canWrite = useCanWriteTo(enrolmentId);

  const markAnswered = useConfirmedChange({
    send: (api) => markReplyAnswered(api, enrolmentId, reply.id),
    doneMessage: t('updates.markedAnswered'),
  });

  return (
    <ButtonRow>
      {canWrite && (
        <Button
          small
          variant={reply.needsAnswer ? 'filled' : 'tinted'}
          label={t('updates.answer')}
          onPress={onAnswer}
        />
      )}
      {reply.needsAnswer && (
        <ActionButton
          small
          variant="tinted"
          label={t('updates.markAnswered')}
          action={markAnswered}
        />
      )}
    </ButtonRow>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { messageFormSchema, type UpdateReply } from '@mendalong/shared/contracts/updates';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { FormText } from '../../../components/ui/formFields';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../components/ui/Toast';
import { answerReply } from '../../../services/api/updates';
import { useStores } from '../../../store/hooks';
import { useKeptTyping } from '../../../store/useKeptTyping';
import { useSubmit } from '../../../store/useSubmit';
import { useAuthorName } from '../useAuthorName';
import { useClientId } from '../useClientId';

interface Props {
  enrolmentId: string;
  reply: UpdateReply;
  onClose: () => void;
}

export function AnswerReplySheet({ enrolmentId, reply, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api, cache } = useStores();
  const showToast = useToast();
  const authorName = useAuthorName();
  const clientIdFor = useClientId();

  const form = useForm({ resolver: zodResolver(messageFormSchema), defaultValues: { body: '' } });
  useKeptTyping(form, `answer to ${reply.id}`);
  const submit = useSubmit(form, async (answer) => {
    await answerReply(api, enrolmentId, reply.id, { ...answer, clientId: clientIdFor(answer) });
    cache.getState().markStale();
    showToast(t('updates.answerSent'));
    onClose();
  });

  return (
    <Sheet
      title={t('updates.answerTitle', { name: authorName(reply) })}
      holdsInput={form.formState.isDirty}
      onClose={onClose}
    >
      <Text ink="secondary">{reply.body}</Text>
      <FormText
        control={form.control}
        name="body"
        label={t('updates.yourAnswer')}
        hint={t('updates.answerHint')}
        multiline
      />
      <ActionButton label={t('updates.sendAnswer')} action={submit} />
    </Sheet>
  );
}

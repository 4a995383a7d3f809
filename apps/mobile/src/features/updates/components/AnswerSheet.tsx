import { zodResolver } from '@hookform/resolvers/zod';
import { answerFormSchema, type AnswerReplyRequest } from '@mendalong/shared/contracts/updates';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormSwitch, FormText } from '#components/ui/formFields.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { PatientLanguageNotice } from '#features/people/components/PatientLanguageNotice.tsx';
import { useClientId } from '#hooks/useClientId.ts';
import type { ApiClient } from '#services/api/client.ts';
import { useStores } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useSubmit } from '#store/useSubmit.ts';

interface Props {
  enrolmentId: string;
  /** A reply to an update, or a note on a task. */
  message: { id: string; authorName: string; words: string };
  send: (api: ApiClient, request: AnswerReplyRequest) => Promise<void>;
  onClose: () => void;
}

export function AnswerSheet({ enrolmentId, message, send, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { api, cache } = useStores();
  const showToast = useToast();
  const clientIdFor = useClientId();

  const form = useForm({
    resolver: zodResolver(answerFormSchema),
    defaultValues: { body: '', isUrgent: false },
  });
  useKeptTyping(form, `answer to ${message.id}`);
  const submit = useSubmit(form, async (answer) => {
    await send(api, { ...answer, clientId: clientIdFor(answer) });
    cache.getState().markStale();
    showToast(t('updates.answerSent'));
    onClose();
  });

  return (
    <Sheet
      title={t('updates.answerTitle', { name: message.authorName })}
      holdsInput={form.formState.isDirty}
      onClose={onClose}
    >
      <Text ink="secondary">{message.words}</Text>
      <PatientLanguageNotice enrolmentId={enrolmentId} />
      <FormText
        control={form.control}
        name="body"
        label={t('updates.yourAnswer')}
        hint={t('updates.answerHint')}
        multiline
      />
      <FormSwitch
        control={form.control}
        name="isUrgent"
        title={t('followUps.urgent')}
        caption={t('followUps.urgentHint')}
      />
      <ActionButton label={t('updates.sendAnswer')} action={submit} />
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { messageFormSchema } from '@mendalong/shared/contracts/updates';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { FailureNotice } from '../../../components/ui/FailureNotice';
import { FormText } from '../../../components/ui/formFields';
import { IconButton } from '../../../components/ui/IconButton';
import { Fill, Inline } from '../../../components/ui/layout';
import { LeaveGuard } from '../../../components/ui/LeaveGuard';
import { useIsCramped } from '../../../components/ui/useIsCramped';
import { useSpace, useStores } from '../../../store/hooks';
import { useSubmit } from '../../../store/useSubmit';

export function ReplyForm({ updateId }: { updateId: string }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useStores();
  const { enrolmentId } = useSpace();
  const isCramped = useIsCramped();

  const form = useForm({ resolver: zodResolver(messageFormSchema), defaultValues: { body: '' } });
  const submit = useSubmit(form, async ({ body }) => {
    await outbox.getState().add({
      title: t('updates.replyEntry', { body }),
      draft: { kind: 'reply', enrolmentId, updateId, body },
    });
    form.reset();
    Keyboard.dismiss();
  });

  return (
    <>
      <FailureNotice failure={submit.failure} />
      <Inline $gap="xs" style={{ alignItems: 'flex-end' }}>
        <Fill>
          <FormText
            control={form.control}
            name="body"
            label={t('updates.yourReply')}
            multiline
            isCompact
            numberOfLines={3}
          />
        </Fill>
        {isCramped ? (
          <IconButton icon="send" ink="accent" label={t('updates.send')} onPress={submit.run} />
        ) : (
          <Button label={t('updates.send')} onPress={submit.run} />
        )}
      </Inline>
      <LeaveGuard when={form.formState.isDirty} />
    </>
  );
}

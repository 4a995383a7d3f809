import { zodResolver } from '@hookform/resolvers/zod';
import { messageFormSchema } from '@mendalong/shared/contracts/updates';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '#components/ui/Button.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { IconButton } from '#components/ui/IconButton.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { useSubmit } from '#store/useSubmit.ts';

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

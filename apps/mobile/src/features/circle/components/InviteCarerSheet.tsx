import { zodResolver } from '@hookform/resolvers/zod';
import { carerInviteRequestSchema, relationSchema } from '@mendalong/shared/contracts/circle';
import { useEffect, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormChips, FormName, FormSwitch } from '#components/ui/formFields.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { EmailField, PhoneField } from '#features/people/components/ContactFields.tsx';
import { ChannelField } from '#features/people/components/InviteAddressFields.tsx';
import { inviteCarer } from '#services/api/circle.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { useReloadCircle } from '../useReloadCircle';

export function InviteCarerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { enrolmentId } = useSpace();
  const showToast = useToast();
  const reload = useReloadCircle();

  const form = useForm({
    resolver: zodResolver(carerInviteRequestSchema),
    defaultValues: { name: '', channel: 'email', email: '', phone: '', canCompleteTasks: false },
  });
  const { control, resetField } = form;
  const channel = useWatch({ control, name: 'channel' });

  // Half an e-mail address, left in a field that is now hidden, would keep the form from sending.
  useEffect(() => {
    if (channel === 'sms') resetField('email');
  }, [channel, resetField]);

  const submit = useSubmit(form, async (request) => {
    await inviteCarer(api, enrolmentId, request).then(reload);
    showToast(t('circle.sent', { name: request.name }));
    onClose();
  });

  return (
    <Sheet title={t('circle.invite')} holdsInput={form.formState.isDirty} onClose={onClose}>
      <FormName control={control} name="name" label={t('circle.name')} autoComplete="off" />
      <FormChips
        control={control}
        name="relation"
        label={t('circle.relation')}
        options={relationSchema.options.map((value) => ({
          value,
          label: t(`circle.relations.${value}`),
        }))}
      />
      <FormProvider {...form}>
        <ChannelField />
        {channel === 'email' ? <EmailField /> : <PhoneField />}
      </FormProvider>
      <FormSwitch
        control={control}
        name="canCompleteTasks"
        title={t('circle.canComplete')}
        caption={t('circle.canCompleteHelp')}
      />
      <Text variant="small" ink="secondary">
        {t('circle.birthDateNeeded')}
      </Text>
      <ActionButton label={t('circle.send')} action={submit} />
    </Sheet>
  );
}

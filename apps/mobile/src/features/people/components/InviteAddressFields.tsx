import type { Invitee } from '@mendalong/shared/contracts/invitee';
import { channelSchema } from '@mendalong/shared/contracts/invites';
import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips } from '#components/ui/formFields.tsx';
import { useProfile } from '#store/hooks.ts';
import { ContactFields } from './ContactFields';

/** Where to send an invite, inside the `FormProvider` of any form that invites someone. */
export function InviteAddressFields(): ReactElement {
  const { control, setValue, clearErrors } = useFormContext<Omit<Invitee, 'name'>>();
  const [email, phone, channel] = useWatch({ control, name: ['email', 'phone', 'channel'] });
  const hasEmail = email !== '';
  const canText = useProfile().offersSms && phone !== '';

  // With only one address typed, the invite goes to that one.
  useEffect(() => {
    if (hasEmail !== canText) setValue('channel', hasEmail ? 'email' : 'sms');
  }, [hasEmail, canText, setValue]);

  useEffect(() => clearErrors(['email', 'phone']), [channel, clearErrors]);

  return (
    <>
      <ContactFields />
      <ChannelField />
    </>
  );
}

export function ChannelField(): ReactElement | null {
  const { t } = useTranslation();
  const { control } = useFormContext<Pick<Invitee, 'channel'>>();
  const { offersSms } = useProfile();
  if (!offersSms) return null;
  return (
    <FormChips
      control={control}
      name="channel"
      label={t('enrol.channel')}
      options={channelSchema.options.map((value) => ({
        value,
        label: t(`enrol.channels.${value}`),
      }))}
    />
  );
}

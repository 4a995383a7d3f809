import type { Invitee } from '@mendalong/shared/contracts/invitee';
import { channelSchema } from '@mendalong/shared/contracts/invites';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips } from '../../../components/ui/formFields';
import { useProfile } from '../../../store/hooks';
import { ContactFields } from './ContactFields';

/** Where to send an invite, inside the `FormProvider` of any form that invites someone. */
export function InviteAddressFields(): ReactElement {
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

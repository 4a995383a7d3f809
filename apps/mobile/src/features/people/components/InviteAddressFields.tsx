import type { Invitee } from '@mendalong/shared/contracts/invitee';
import type { Channel } from '@mendalong/shared/contracts/invites';
import { useEffect, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useProfile } from '#store/hooks.ts';
import { ChannelChips } from './ChannelChips';
import { ContactFields } from './ContactFields';

interface Props {
  /** Chosen as soon as both addresses are typed. */
  preferredChannel?: Channel;
}

/** Where to send an invite, inside the `FormProvider` of any form that invites someone. */
export function InviteAddressFields({ preferredChannel }: Props): ReactElement {
  const { control, setValue, clearErrors } = useFormContext<Omit<Invitee, 'name'>>();
  const [email, phone, channel] = useWatch({ control, name: ['email', 'phone', 'channel'] });
  const hasEmail = email !== '';
  const canText = useProfile().offersSms && phone !== '';

  // With only one address typed, the invite goes to that one.
  useEffect(() => {
    if (hasEmail !== canText) setValue('channel', hasEmail ? 'email' : 'sms');
    else if (preferredChannel) setValue('channel', preferredChannel);
  }, [hasEmail, canText, preferredChannel, setValue]);

  useEffect(() => clearErrors(['email', 'phone']), [channel, clearErrors]);

  return (
    <>
      <ContactFields />
      <ChannelField />
    </>
  );
}

export function ChannelField(): ReactElement | null {
  const { control } = useFormContext<Pick<Invitee, 'channel'>>();
  const { value, onChange } = useController({ control, name: 'channel' }).field;
  return <ChannelChips value={value} onChange={onChange} />;
}

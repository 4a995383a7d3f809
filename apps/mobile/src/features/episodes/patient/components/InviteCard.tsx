import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import { channelSchema, type InviteStatus } from '@mendalong/shared/contracts/invites';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Choice } from '#components/ui/Choice.tsx';
import { Stack } from '#components/ui/layout.ts';
import { InviteNotice } from '#features/people/components/InviteNotice.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { resendInvite } from '#services/api/enrolments.ts';
import { useProfile } from '#store/hooks.ts';

interface Props {
  patient: PatientDetail;
  invite: InviteStatus;
}

export function InviteCard({ patient, invite }: Props): ReactElement {
  const { enrolmentId, email, phone } = patient;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offersSms, provider } = useProfile();
  const [chosen, setChosen] = useState(invite.channel);

  const addresses = {
    email,
    sms: offersSms && phone ? formatPhone(phone, provider.country) : null,
  };
  const usable = channelSchema.options.filter((option) => addresses[option] !== null);
  const channel = usable.includes(chosen) ? chosen : usable[0];
  const resend = useConfirmedChange({
    send: (api) => resendInvite(api, enrolmentId, { channel }),
    doneMessage: t('patient.inviteResent'),
  });

  return (
    <Card>
      <InviteNotice invite={invite} />
      <Stack $gap="xs" role="radiogroup" aria-label={t('enrol.channel')}>
        {usable.map((option) => (
          <Choice
            key={option}
            role="radio"
            label={t(`enrol.channels.${option}`)}
            caption={addresses[option] ?? undefined}
            isChosen={option === channel}
            onPress={() => setChosen(option)}
          />
        ))}
      </Stack>
      <ActionButton
        variant="tinted"
        icon="mail-outline"
        label={t('patient.resendInvite')}
        action={resend}
      />
      <Button
        small
        variant="plain"
        label={t('patient.wrongAddress')}
        onPress={() => navigation.navigate('CorrectDetails', { enrolmentId })}
      />
    </Card>
  );
}

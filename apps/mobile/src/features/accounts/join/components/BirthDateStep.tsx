import { zodResolver } from '@hookform/resolvers/zod';
import { inviteProofSchema } from '@mendalong/shared/contracts/invites';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { TYPICAL_BIRTH_DATE } from '#components/ui/DateField.tsx';
import { FormDate } from '#components/ui/formFields.tsx';
import { Text } from '#components/ui/Text.tsx';
import { verifyInvite } from '#services/api/invites.ts';
import { useSession, useStores } from '#store/hooks.ts';
import { useSubmit } from '#store/useSubmit.ts';

interface Props {
  code: string;
  /** For a carer, the patient whose date of birth is wanted. */
  invitedBy: string | null;
}

export function BirthDateStep({ code, invitedBy }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const holdInvite = useSession((session) => session.holdInvite);

  const form = useForm({
    resolver: zodResolver(inviteProofSchema),
    defaultValues: { code, dateOfBirth: '' },
  });
  const submit = useSubmit(form, async (proof) => {
    holdInvite({ ...proof, ...(await verifyInvite(api, proof)) });
  });

  return (
    <Card $gap="md">
      <Text variant="subheading">
        {invitedBy
          ? t('join.patientBirthDateHeading', { name: invitedBy })
          : t('join.ownBirthDateHeading')}
      </Text>
      <FormDate
        control={form.control}
        name="dateOfBirth"
        label={t(invitedBy ? 'join.patientBirthDate' : 'join.ownBirthDate')}
        opensAt={TYPICAL_BIRTH_DATE}
      />
      <ActionButton label={t('common.continue')} action={submit} />
    </Card>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import {
  inviteProofSchema,
  type InviteProof,
  type InvitePurpose,
} from '@mendalong/shared/contracts/invites';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Card } from '../../../components/ui/Card';
import { TYPICAL_BIRTH_DATE } from '../../../components/ui/DateField';
import { FormDate } from '../../../components/ui/formFields';
import { Text } from '../../../components/ui/Text';
import { verifyInvite } from '../../../services/api/invites';
import { useStores } from '../../../store/hooks';
import { useSubmit } from '../../../store/useSubmit';

interface Props {
  code: string;
  purpose: InvitePurpose;
  onProven: (proof: InviteProof) => void;
}

export function BirthDateStep({ code, purpose, onProven }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const whose = purpose === 'carer' ? 'patient' : 'own';

  const form = useForm({
    resolver: zodResolver(inviteProofSchema),
    defaultValues: { code, dateOfBirth: '' },
  });
  const submit = useSubmit(form, async (proof) => {
    await verifyInvite(api, proof);
    onProven(proof);
  });

  return (
    <Card $gap="md">
      <Text variant="subheading">{t(`join.${whose}BirthDateHeading`)}</Text>
      <FormDate
        control={form.control}
        name="dateOfBirth"
        label={t(`join.${whose}BirthDate`)}
        opensAt={TYPICAL_BIRTH_DATE}
      />
      <ActionButton label={t('common.continue')} action={submit} />
    </Card>
  );
}

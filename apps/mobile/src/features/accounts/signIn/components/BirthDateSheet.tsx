import { zodResolver } from '@hookform/resolvers/zod';
import { inviteProofSchema } from '@mendalong/shared/contracts/invites';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { TYPICAL_BIRTH_DATE } from '#components/ui/DateField.tsx';
import { FormDate } from '#components/ui/formFields.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';

const birthDateFormSchema = inviteProofSchema.pick({ dateOfBirth: true });

interface Props {
  onAnswer: (answer: { dateOfBirth: string }) => void;
  onClose: () => void;
}

/** Asked once, the first time that a code is sent to an address which staff typed. */
export function BirthDateSheet({ onAnswer, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(birthDateFormSchema),
    defaultValues: { dateOfBirth: '' },
  });
  return (
    <Sheet title={t('join.ownBirthDateHeading')} onClose={onClose}>
      <FormDate
        control={form.control}
        name="dateOfBirth"
        label={t('join.ownBirthDate')}
        opensAt={TYPICAL_BIRTH_DATE}
      />
      <Button label={t('common.continue')} onPress={() => void form.handleSubmit(onAnswer)()} />
    </Sheet>
  );
}

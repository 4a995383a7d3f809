import { zodResolver } from '@hookform/resolvers/zod';
import type { TailoredTarget } from '@mendalong/shared/contracts/tailoredPlan';
import { readAmount, toShown, unitOf } from '@mendalong/shared/readings/units';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormText } from '#components/ui/formFields.tsx';
import { optionalTypedNumber } from '#components/ui/typedNumbers.ts';
import { useAmounts } from '#hooks/useAmounts.ts';
import { useProfile } from '#store/hooks.ts';
import { DecisionForm } from './DecisionForm';

interface Props {
  enrolmentId: string;
  target: TailoredTarget;
}

export function OwnTargetForm({ enrolmentId, target }: Props): ReactElement {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const { label, field, ownValue, defaultValue } = target;
  const unit = unitOf(field, useProfile().user);
  const form = useForm({
    resolver: zodResolver(
      z.object({ value: optionalTypedNumber((typed) => readAmount(typed, unit)) })
    ),
    defaultValues: { value: ownValue === null ? '' : String(toShown(ownValue, unit)) },
  });

  return (
    <DecisionForm
      enrolmentId={enrolmentId}
      name={`target of ${field}`}
      form={form}
      needsEdit
      toDecision={({ value }) => ({ action: 'set_target', field, value })}
    >
      <FormText
        control={form.control}
        name="value"
        label={`${label} (${amounts.unit(field)})`}
        hint={
          defaultValue === null
            ? t('patientPlan.clearTarget')
            : t('patientPlan.useUsualTarget', { amount: amounts.withUnit(field, defaultValue) })
        }
        inputMode="decimal"
      />
    </DecisionForm>
  );
}

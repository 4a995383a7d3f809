import type { AlertRule, Watch } from '@mendalong/shared/contracts/alertRules';
import type { SetThresholdRequest } from '@mendalong/shared/contracts/thresholds';
import {
  readThreshold,
  showThreshold,
  thresholdUnit,
  type Unit,
} from '@mendalong/shared/readings/units';
import { describeAmount } from '@mendalong/shared/text/ruleWords';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { SIGNED_KEYBOARD } from '#components/ui/signedKeyboard.ts';
import { Text } from '#components/ui/Text.tsx';
import { useReader } from '#hooks/useReader.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useProfile } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useSubmit } from '#store/useSubmit.ts';

export interface RuleSheetProps {
  enrolmentId: string;
  /** The rule without this patient's own threshold. */
  rule: AlertRule;
  /** The rule as it applies to this patient. */
  ownRule: AlertRule;
  onSave: (request: SetThresholdRequest) => Promise<void>;
  onClose: () => void;
  /** More buttons. */
  children: ReactNode;
}

export function ThresholdSheet({
  enrolmentId,
  rule,
  ownRule,
  sentence,
  onSave,
  onClose,
  children,
}: RuleSheetProps & { sentence: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reader = useReader();
  const unit = thresholdUnit(rule.watch, useProfile().user);

  const current = ownRule.threshold;
  const form = useForm({
    defaultValues: { threshold: format.number(showThreshold(current, rule.watch.kind, unit)) },
  });
  useKeptTyping(form, `threshold of ${rule.id} for ${enrolmentId}`);
  const { isDirty } = form.formState;

  const submit = useSubmit(form, async ({ threshold }) => {
    const read = readThreshold(threshold, rule.watch.kind, unit);
    if ('problem' in read) form.setError('threshold', { message: read.problem });
    else await onSave({ threshold: read.value });
  });

  return (
    <Sheet title={t('thresholds.sheetTitle')} holdsInput={isDirty} onClose={onClose}>
      <Text variant="strong">{sentence}</Text>
      <FormText
        control={form.control}
        name="threshold"
        label={thresholdLabel(rule.watch.kind, unit, t)}
        hint={t('thresholds.usual', { amount: describeAmount(rule.watch, rule.threshold, reader) })}
        keyboardType={rule.threshold < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
      />
      <ActionButton label={t('thresholds.save')} disabled={!isDirty} action={submit} />
      {children}
    </Sheet>
  );
}

export function thresholdLabel(kind: Watch['kind'], unit: Unit | null, t: TFunction): string {
  if (unit) return t('thresholds.labelWithUnit', { unit: t(`readings.unit.${unit}`) });
  if (kind === 'no_reading' || kind === 'unanswered') {
    return t('thresholds.labelWithUnit', { unit: t('thresholds.days') });
  }
  if (kind === 'task') return t('thresholds.labelWithUnit', { unit: t('thresholds.inARow') });
  if (kind === 'adherence') return t('thresholds.labelWithUnit', { unit: '%' });
  return t('thresholds.label');
}

import type { Watch } from '@mendalong/shared/contracts/alertRules';
import type { PatientRule } from '@mendalong/shared/contracts/thresholds';
import { readThreshold, thresholdUnit, toShown, type Unit } from '@mendalong/shared/rules/units';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { FormText } from '../../../components/ui/formFields';
import { Sheet } from '../../../components/ui/Sheet';
import { SIGNED_KEYBOARD } from '../../../components/ui/signedKeyboard';
import { Text } from '../../../components/ui/Text';
import { useToast } from '../../../components/ui/Toast';
import { useFormat } from '../../../localization/useFormat';
import { setThreshold } from '../../../services/api/thresholds';
import { useProfile, useStores } from '../../../store/hooks';
import { useAction } from '../../../store/useAction';
import { useKeptTyping } from '../../../store/useKeptTyping';
import { useSubmit } from '../../../store/useSubmit';
import { useRuleWording } from '../../alerts/useRuleWording';

interface Props {
  enrolmentId: string;
  patientRule: PatientRule;
  /** The rule as it now stands for this patient. */
  sentence: string;
  onClose: () => void;
}

export function ThresholdSheet({
  enrolmentId,
  patientRule,
  sentence,
  onClose,
}: Props): ReactElement {
  const { rule, ownThreshold } = patientRule;
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useRuleWording();
  const { api, cache } = useStores();
  const showToast = useToast();
  const unit = thresholdUnit(rule.watch, useProfile().user);

  const current = ownThreshold ?? rule.threshold;
  const form = useForm({
    defaultValues: { threshold: format.number(unit ? toShown(current, unit) : current) },
  });
  useKeptTyping(form, `threshold of ${rule.id} for ${enrolmentId}`);
  const { isDirty } = form.formState;

  async function save(threshold: number | null): Promise<void> {
    await setThreshold(api, enrolmentId, rule.id, threshold);
    cache.getState().markStale();
    showToast(t('thresholds.saved'));
    onClose();
  }

  const reset = useAction(() => save(null));
  const submit = useSubmit(form, async ({ threshold }) => {
    const read = readThreshold(threshold, rule.watch.kind, unit);
    if ('problem' in read) form.setError('threshold', { message: read.problem });
    else await save(read.value);
  });

  return (
    <Sheet title={t('thresholds.sheetTitle')} holdsInput={isDirty} onClose={onClose}>
      <Text variant="strong">{sentence}</Text>
      <FormText
        control={form.control}
        name="threshold"
        label={labelOf(rule.watch, unit, t)}
        hint={t('thresholds.pathwayHas', { amount: wording.amount(rule, rule.threshold) })}
        keyboardType={rule.threshold < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
      />
      <ActionButton label={t('thresholds.save')} disabled={!isDirty} action={submit} />
      {ownThreshold !== null && (
        <ActionButton variant="tinted" label={t('thresholds.reset')} action={reset} />
      )}
    </Sheet>
  );
}

function labelOf({ kind }: Watch, unit: Unit | null, t: TFunction): string {
  if (unit) return t('thresholds.labelWithUnit', { unit: t(`readings.unit.${unit}`) });
  if (kind === 'no_reading') return t('thresholds.labelWithUnit', { unit: t('thresholds.days') });
  if (kind === 'adherence') return t('thresholds.labelWithUnit', { unit: '%' });
  return t('thresholds.label');
}

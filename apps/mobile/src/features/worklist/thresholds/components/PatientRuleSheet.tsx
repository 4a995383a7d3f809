import type { PatientRule, SetThresholdRequest } from '@mendalong/shared/contracts/thresholds';
import { hasChoices } from '@mendalong/shared/rules/choices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { setThreshold } from '#services/api/thresholds.ts';
import { useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { ownRuleOf } from '../ownRuleOf';
import { ChoicesSheet } from './ChoicesSheet';
import { ThresholdSheet } from './ThresholdSheet';

interface Props {
  enrolmentId: string;
  patientRule: PatientRule;
  others: PatientRule[];
  sentence: string;
  /** Staff have set it for this patient. */
  isOwn: boolean;
  onClose: () => void;
}

export function PatientRuleSheet({
  enrolmentId,
  patientRule,
  others,
  sentence,
  isOwn,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { api, cache } = useStores();
  const showToast = useToast();
  const { rule, question } = patientRule;

  async function save(request: SetThresholdRequest): Promise<void> {
    await setThreshold(api, enrolmentId, rule.id, request);
    cache.getState().markStale();
    showToast(t('thresholds.saved'));
    onClose();
  }

  const reset = useAction(() => save({ threshold: null }));
  const resetButton = isOwn && (
    <ActionButton variant="tinted" label={t('thresholds.reset')} action={reset} />
  );
  const sheet = { enrolmentId, rule, ownRule: ownRuleOf(patientRule), onSave: save, onClose };

  return hasChoices(question) ? (
    <ChoicesSheet {...sheet} question={question} otherRules={others.map(ownRuleOf)}>
      {resetButton}
    </ChoicesSheet>
  ) : (
    <ThresholdSheet {...sheet} sentence={sentence}>
      {resetButton}
    </ThresholdSheet>
  );
}

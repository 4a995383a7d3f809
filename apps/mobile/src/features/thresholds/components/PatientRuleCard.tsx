import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { PatientRule, SetThresholdRequest } from '@mendalong/shared/contracts/thresholds';
import { silencedChoices } from '@mendalong/shared/rules/alertingChoices';
import { hasChoices } from '@mendalong/shared/rules/choices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Badge } from '../../../components/ui/Badge';
import { Wrap } from '../../../components/ui/layout';
import { LinkCard } from '../../../components/ui/LinkCard';
import { Notice } from '../../../components/ui/Notice';
import { useToast } from '../../../components/ui/Toast';
import { setThreshold } from '../../../services/api/thresholds';
import { useStores } from '../../../store/hooks';
import { useAction } from '../../../store/useAction';
import { SEVERITY_LOOKS } from '../../alerts/severityLooks';
import { useRuleWording } from '../../alerts/useRuleWording';
import { ChoicesSheet } from './ChoicesSheet';
import { ThresholdSheet } from './ThresholdSheet';

interface Props {
  enrolmentId: string;
  patientRule: PatientRule;
  others: PatientRule[];
}

export function PatientRuleCard({ enrolmentId, patientRule, others }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = useRuleWording();
  const { api, cache } = useStores();
  const showToast = useToast();
  const [isEditing, setEditing] = useState(false);

  const { rule, subject, stageName, assessmentTitle, ownThreshold, ownOptionIds } = patientRule;
  const ownRule = ownRuleOf(patientRule);
  const isOwn = ownThreshold !== null || ownOptionIds !== null;
  const question = hasChoices(patientRule.question) ? patientRule.question : undefined;
  const silenced = question ? silencedChoices(rule, ownRule, question) : [];
  const sentence = wording.sentence(ownRule, subject, question && patientRule.choices);
  const place = [stageName, assessmentTitle].filter(Boolean).join(' · ');
  const ownLabel = question
    ? t('thresholds.ownChoices')
    : t('thresholds.own', { amount: wording.amount(rule, rule.threshold) });

  async function save(request: SetThresholdRequest): Promise<void> {
    await setThreshold(api, enrolmentId, rule.id, request);
    cache.getState().markStale();
    showToast(t('thresholds.saved'));
    setEditing(false);
  }

  const reset = useAction(() => save({ threshold: null }));
  const resetButton = isOwn && (
    <ActionButton variant="tinted" label={t('thresholds.reset')} action={reset} />
  );
  const sheet = { enrolmentId, rule, ownRule, onSave: save, onClose: () => setEditing(false) };

  return (
    <>
      <LinkCard title={sentence} caption={place || undefined} onPress={() => setEditing(true)}>
        <Wrap $gap="xs">
          <Badge {...SEVERITY_LOOKS[rule.severity]} label={t(`alerts.severity.${rule.severity}`)} />
          {isOwn && <Badge tone="info" label={ownLabel} />}
        </Wrap>
        {silenced.length > 0 && (
          <Notice
            tone="warning"
            message={t('thresholds.silenced', { choices: wording.anyOf(silenced) })}
          />
        )}
      </LinkCard>
      {isEditing && question && (
        <ChoicesSheet {...sheet} question={question} otherRules={others.map(ownRuleOf)}>
          {resetButton}
        </ChoicesSheet>
      )}
      {isEditing && !question && (
        <ThresholdSheet {...sheet} sentence={sentence}>
          {resetButton}
        </ThresholdSheet>
      )}
    </>
  );
}

function ownRuleOf({ rule, ownThreshold, ownOptionIds }: PatientRule): AlertRule {
  return {
    ...rule,
    threshold: ownThreshold ?? rule.threshold,
    optionIds: ownOptionIds ?? rule.optionIds,
  };
}

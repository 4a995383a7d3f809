import type { PatientRule } from '@mendalong/shared/contracts/thresholds';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui/Badge';
import { Wrap } from '../../../components/ui/layout';
import { LinkCard } from '../../../components/ui/LinkCard';
import { SEVERITY_LOOKS } from '../../alerts/severityLooks';
import { useRuleWording } from '../../alerts/useRuleWording';
import { ThresholdSheet } from './ThresholdSheet';

interface Props {
  enrolmentId: string;
  patientRule: PatientRule;
}

export function PatientRuleCard({ enrolmentId, patientRule }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = useRuleWording();
  const [isEditing, setEditing] = useState(false);
  const { rule, subject, stageName, assessmentTitle, ownThreshold, choices } = patientRule;
  const sentence = wording.sentence(
    { ...rule, threshold: ownThreshold ?? rule.threshold },
    subject,
    choices
  );
  const place = [stageName, assessmentTitle].filter(Boolean).join(' · ');

  return (
    <>
      <LinkCard title={sentence} caption={place || undefined} onPress={() => setEditing(true)}>
        <Wrap $gap="xs">
          <Badge {...SEVERITY_LOOKS[rule.severity]} label={t(`alerts.severity.${rule.severity}`)} />
          {ownThreshold !== null && (
            <Badge
              tone="info"
              label={t('thresholds.own', { amount: wording.amount(rule, rule.threshold) })}
            />
          )}
        </Wrap>
      </LinkCard>
      {isEditing && (
        <ThresholdSheet
          enrolmentId={enrolmentId}
          patientRule={patientRule}
          sentence={sentence}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

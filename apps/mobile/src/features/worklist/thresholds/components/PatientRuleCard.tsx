import type { PatientRule } from '@mendalong/shared/contracts/thresholds';
import { silencedChoices } from '@mendalong/shared/rules/alertingChoices';
import { hasChoices } from '@mendalong/shared/rules/choices';
import { anyOf, describeAmount, describeRule } from '@mendalong/shared/text/ruleWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { LinkCard } from '#components/ui/LinkCard.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { SEVERITY_LOOKS } from '#features/worklist/alerts/severityLooks.ts';
import { useReader } from '#hooks/useReader.ts';
import { ownRuleOf } from '../ownRuleOf';
import { PatientRuleSheet } from './PatientRuleSheet';

interface Props {
  enrolmentId: string;
  patientRule: PatientRule;
  others: PatientRule[];
}

export function PatientRuleCard({ enrolmentId, patientRule, others }: Props): ReactElement {
  const { t } = useTranslation();
  const reader = useReader();
  const openSheet = useOpenSheet();

  const { rule, subject, stageName, assessmentTitle, ownThreshold, ownOptionIds } = patientRule;
  const ownRule = ownRuleOf(patientRule);
  const isOwn = ownThreshold !== null || ownOptionIds !== null;
  const question = hasChoices(patientRule.question) ? patientRule.question : undefined;
  const silenced = question ? silencedChoices(rule, ownRule, question) : [];
  const choices = question && patientRule.choices;
  const sentence = describeRule({ rule: ownRule, subject, choices }, reader);
  const place = [stageName, assessmentTitle].filter(Boolean).join(' · ');
  const ownLabel = question
    ? t('thresholds.ownChoices')
    : t('thresholds.own', { amount: describeAmount(rule.watch, rule.threshold, reader) });

  const sheet = { enrolmentId, patientRule, others, sentence, isOwn };

  return (
    <LinkCard
      title={sentence}
      caption={place || undefined}
      onPress={() => openSheet((close) => <PatientRuleSheet {...sheet} onClose={close} />)}
    >
      <Wrap $gap="xs">
        <Badge {...SEVERITY_LOOKS[rule.severity]} label={t(`alerts.severity.${rule.severity}`)} />
        {isOwn && <Badge tone="info" label={ownLabel} />}
      </Wrap>
      {silenced.length > 0 && (
        <Notice
          tone="warning"
          message={t('thresholds.silenced', { choices: anyOf(silenced, reader.language) })}
        />
      )}
    </LinkCard>
  );
}

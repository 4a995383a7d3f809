import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import { REHEARSAL_DAYS, type Rehearsal } from '@mendalong/shared/contracts/rehearsal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '#components/ui/Pending.tsx';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useSettled } from '#components/ui/useSettled.ts';
import { rehearsalQuery } from '#services/api/drafts.ts';
import { useServerData } from '#store/useServerData.ts';
import { useRuleRow } from '../useRuleRow';

/** Shows a rule as a sentence, with how many alerts it would have raised in the last month. */
export function RuleRehearsal({ draft, rule }: { draft: Draft; rule: AlertRule }): ReactElement {
  const ruleRow = useRuleRow(draft.definition);
  const source = useServerData(rehearsalQuery(draft.id, useSettled(rule)));
  return (
    <RowGroup>
      <Row {...ruleRow(rule)} />
      {source.data ? <Outcome rehearsal={source.data} /> : <Pending source={source} />}
    </RowGroup>
  );
}

function Outcome({ rehearsal }: { rehearsal: Rehearsal }): ReactElement {
  const { t } = useTranslation();
  const { alerts, alertedPatients, triedPatients, patients } = rehearsal;
  const days = REHEARSAL_DAYS;

  if (patients === 0) {
    return (
      <Row
        icon="time-outline"
        tone="neutral"
        title={t('rehearsal.untried')}
        caption={t('rehearsal.untriedCaption', { days })}
      />
    );
  }
  const reach = { alertedPatients, count: triedPatients, patients };
  return (
    <Row
      icon="time-outline"
      tone="neutral"
      title={t('rehearsal.alerts', { count: alerts, days })}
      caption={
        triedPatients < patients ? t('rehearsal.amongSample', reach) : t('rehearsal.among', reach)
      }
    />
  );
}

import type { TailoredPlan } from '@mendalong/shared/contracts/tailoredPlan';
import { describeTiming } from '@mendalong/shared/text/timingWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useFormat } from '#localization/useFormat.ts';

export function PlanTasks({ plan }: { plan: TailoredPlan }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <RowGroup label={t('patient.tasks')}>
      {plan.tasks.map((task) => (
        <Row key={task.templateId} title={task.title} caption={describeTiming(task, format)} />
      ))}
    </RowGroup>
  );
}

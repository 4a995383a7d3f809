import type { TaskStanding } from '@mendalong/shared/contracts/tailoredPlan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { KIND_ICONS } from '#features/tasks/useTaskStatus.ts';
import type { PlanTaskProps } from '../planProps';
import { useTaskWording } from '../useTaskWording';

const OVER: TaskStanding[] = ['stopped', 'finished', 'not_for_patient'];

/** Says which task a form is about. A taper's steps share a title, and each is changed by itself. */
export function TaskHeading({ plan, task }: Pick<PlanTaskProps, 'plan' | 'task'>): ReactElement {
  const { t } = useTranslation();
  const wording = useTaskWording();
  const otherSteps = plan.tasks.filter(
    ({ templateId, title, standing }) =>
      title === task.title && templateId !== task.templateId && !OVER.includes(standing)
  );

  return (
    <>
      <Card>
        <Row icon={KIND_ICONS[task.kind]} title={task.title} caption={wording.schedule(task)} />
      </Card>
      {otherSteps.length > 0 && (
        <Notice
          tone="warning"
          message={t('patientPlan.otherSteps', { count: otherSteps.length })}
        />
      )}
    </>
  );
}

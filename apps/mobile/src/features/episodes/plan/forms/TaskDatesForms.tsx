import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDate } from '#components/ui/formFields.tsx';
import type { PlanTaskProps } from '../planProps';
import { DecisionForm } from './DecisionForm';
import { SpanFields } from './SpanFields';
import { TaskHeading } from './TaskHeading';
import { spanOf, typedSpanSchema } from './typedSpan';

const resolver = zodResolver(typedSpanSchema);

export function StopTaskForm({ enrolmentId, plan, task }: PlanTaskProps): ReactElement {
  const { t } = useTranslation();
  const { templateId } = task;
  const form = useForm({ defaultValues: { from: plan.today } });
  return (
    <DecisionForm
      enrolmentId={enrolmentId}
      name={`stop of ${templateId}`}
      form={form}
      toDecision={({ from }) => ({ action: 'stop_task', templateId, from, until: null })}
    >
      <TaskHeading plan={plan} task={task} />
      <FormDate
        control={form.control}
        name="from"
        label={t('patientPlan.firstDayWithout')}
        opensAt={plan.today}
      />
    </DecisionForm>
  );
}

export function HoldTaskForm({ enrolmentId, plan, task }: PlanTaskProps): ReactElement {
  const { t } = useTranslation();
  const { templateId } = task;
  const form = useForm({
    resolver,
    defaultValues: { from: plan.today, lasts: 'until', until: '' },
  });
  return (
    <DecisionForm
      enrolmentId={enrolmentId}
      name={`hold of ${templateId}`}
      form={form}
      toDecision={(span) => ({ action: 'stop_task', templateId, ...spanOf(span) })}
    >
      <TaskHeading plan={plan} task={task} />
      <SpanFields fromLabel={t('patientPlan.firstDayWithout')} lengths={[1, 3, 5, 7, 'until']} />
    </DecisionForm>
  );
}

export function RedateTaskForm({ enrolmentId, plan, task }: PlanTaskProps): ReactElement {
  const { t } = useTranslation();
  const { templateId, firstDate, lastDate } = task;
  // A one-off task is asked for again only if its new first day is after the day it was given.
  const keptFirstDate = task.standing === 'finished' ? null : firstDate;
  const form = useForm({
    resolver,
    defaultValues: {
      from: keptFirstDate ?? plan.today,
      lasts: firstDate !== null && lastDate === null ? 'no_end' : 'until',
      until: (keptFirstDate && lastDate) ?? '',
    },
  });
  return (
    <DecisionForm
      enrolmentId={enrolmentId}
      name={`dates of ${templateId}`}
      form={form}
      needsEdit
      toDecision={(span) => ({ action: 'redate_task', templateId, ...spanOf(span) })}
    >
      <TaskHeading plan={plan} task={task} />
      <SpanFields fromLabel={t('patientPlan.firstDay')} lengths={['until', 'no_end']} />
    </DecisionForm>
  );
}

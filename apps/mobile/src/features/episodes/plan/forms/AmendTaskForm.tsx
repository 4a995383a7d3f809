import { zodResolver } from '@hookform/resolvers/zod';
import { noteSchema } from '@mendalong/shared/contracts/fields';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText, useBoundField } from '#components/ui/formFields.tsx';
import { PatientLanguageNotice } from '#features/people/components/PatientLanguageNotice.tsx';
import { TimesField } from '#features/tasks/timing/TimesField.tsx';
import { typedTimesSchema } from '#features/tasks/timing/typedTiming.ts';
import type { PlanTaskProps } from '../planProps';
import { amendmentOf } from './amendmentOf';
import { DecisionForm } from './DecisionForm';
import { SpanFields } from './SpanFields';
import { TaskHeading } from './TaskHeading';
import { spanOf, typedSpanSchema } from './typedSpan';

const formSchema = typedSpanSchema.safeExtend({
  instructions: noteSchema,
  times: typedTimesSchema,
});

export function AmendTaskForm({ enrolmentId, plan, task }: PlanTaskProps): ReactElement {
  const { t } = useTranslation();
  const { templateId, instructions, times = [] } = task;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { instructions, times, from: plan.today, lasts: 'no_end', until: '' },
  });
  const { control } = form;
  const typedTimes = useWatch({ control, name: 'times' });
  const { onChange, error } = useBoundField({ control, name: 'times' });
  const takesTimes = task.frequency !== 'as_needed' && !task.offsets?.length;

  return (
    <DecisionForm
      enrolmentId={enrolmentId}
      name={`amendment of ${templateId}`}
      form={form}
      toDecision={(typed) => ({
        action: 'amend_task',
        templateId,
        ...amendmentOf(task, typed),
        ...spanOf(typed),
      })}
    >
      <TaskHeading plan={plan} task={task} />
      <PatientLanguageNotice enrolmentId={enrolmentId} />
      <FormText
        control={control}
        name="instructions"
        label={t('patientPlan.instructions')}
        multiline
      />
      {takesTimes && (
        <TimesField value={typedTimes} savedTimes={times} error={error} onChange={onChange} />
      )}
      <SpanFields fromLabel={t('patientPlan.from')} lengths={['no_end', 1, 3, 7, 'until']} />
    </DecisionForm>
  );
}

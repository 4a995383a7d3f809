import { zodResolver } from '@hookform/resolvers/zod';
import { noteSchema, requiredLineSchema } from '@mendalong/shared/contracts/fields';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '#components/ui/formFields.tsx';
import { PatientLanguageNotice } from '#features/people/components/PatientLanguageNotice.tsx';
import { KindFields } from '#features/tasks/timing/KindFields.tsx';
import { TimingFields } from '#features/tasks/timing/TimingFields.tsx';
import {
  toTypedKind,
  toTypedTiming,
  typedKindSchema,
  typedTimingSchema,
} from '#features/tasks/timing/typedTiming.ts';
import type { PlanProps } from '../planProps';
import { DecisionForm } from './DecisionForm';
import { SpanFields } from './SpanFields';
import { spanOf, typedSpanSchema } from './typedSpan';

const formSchema = typedSpanSchema.safeExtend({
  title: requiredLineSchema,
  instructions: noteSchema,
  what: typedKindSchema,
  when: typedTimingSchema,
});

export function AddTaskForm({ enrolmentId, plan }: PlanProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      title: '',
      instructions: '',
      what: toTypedKind({ kind: 'medicine' }),
      when: toTypedTiming({ frequency: 'daily' }),
      from: plan.today,
      // The nurse has to choose, so that no medicine runs on for good by default.
      lasts: 'until',
      until: '',
    },
  });

  return (
    <DecisionForm
      enrolmentId={enrolmentId}
      name="new task"
      form={form}
      toDecision={({ title, instructions, what, when, ...span }) => ({
        action: 'add_task',
        title,
        instructions,
        ...what,
        ...when,
        ...spanOf(span),
      })}
    >
      <PatientLanguageNotice enrolmentId={enrolmentId} />
      <FormText control={form.control} name="title" label={t('patientPlan.taskTitle')} />
      <FormText
        control={form.control}
        name="instructions"
        label={t('patientPlan.instructions')}
        multiline
      />
      <KindFields />
      <TimingFields />
      <SpanFields fromLabel={t('patientPlan.firstDay')} lengths={[1, 3, 5, 7, 'until', 'no_end']} />
    </DecisionForm>
  );
}

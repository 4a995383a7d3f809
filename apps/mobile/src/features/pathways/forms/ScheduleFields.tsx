import type { TaskTemplate } from '@mendalong/shared/contracts/pathways';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSwitch } from '#components/ui/formFields.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { TimingFields } from '#features/tasks/timing/TimingFields.tsx';
import { usePathwayWording } from '../usePathwayWording';
import { FormDay } from './DayField';
import { OffsetFields } from './OffsetFields';
import { typedScheduleSchema, usesOffsets, type TypedTask } from './typedTask';

/** When a task falls, read back as a sentence. `opened` is the task as the form found it. */
export function ScheduleFields({ opened }: { opened: TaskTemplate }): ReactElement {
  const { t } = useTranslation();
  const wording = usePathwayWording();
  const { control } = useFormContext<TypedTask>();
  const [when, fromProcedure, offsets, dayFrom, dayTo] = useWatch({
    control,
    name: ['when', 'fromProcedure', 'offsets', 'dayFrom', 'dayTo'],
  });
  const typed = { when, fromProcedure, offsets, dayFrom, dayTo };
  const schedule = typedScheduleSchema.safeParse(typed).data;
  const isOnce = when.frequency === 'once';

  return (
    <>
      <TimingFields savedTimes={opened.times} asksTimes={!usesOffsets(typed)}>
        {isOnce && (
          <FormSwitch
            control={control}
            name="fromProcedure"
            title={t('taskTiming.fromProcedure')}
            caption={t('taskTiming.fromProcedureHint')}
          />
        )}
      </TimingFields>
      {usesOffsets(typed) ? (
        <OffsetFields saved={opened.offsets} />
      ) : (
        <>
          {isOnce && <Notice tone="neutral" message={t('pathwayForms.onceExplained')} />}
          <FormDay name="dayFrom" label={t('pathwayForms.firstDay')} />
          <FormDay name="dayTo" label={t('pathwayForms.lastDay')} />
        </>
      )}
      {schedule && <Notice tone="accent" message={wording.taskTiming(schedule)} />}
    </>
  );
}

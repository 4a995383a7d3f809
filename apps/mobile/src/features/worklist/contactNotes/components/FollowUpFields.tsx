import { FOLLOW_UP_MORNING } from '@mendalong/shared/contracts/contactNotes';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormDate, useBoundField } from '#components/ui/formFields.tsx';
import { TimeField } from '#components/ui/TimeField.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { usePhoneDate } from '#store/usePhoneDate.ts';
import { FOLLOW_UP_CHOICES, type NoteForm } from '../typedNote';

export function FollowUpFields({
  form: { control, clearErrors },
}: {
  form: NoteForm;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = usePhoneDate();
  const [choice, date, time] = useWatch({ control, name: ['followUp', 'date', 'time'] });
  const timeField = useBoundField({ control, name: 'time' });
  const morningHint = t('contactNotes.morningHint', { time: format.clockTime(FOLLOW_UP_MORNING) });

  // The three fields make one answer, so a change to any of them outdates its problems.
  useEffect(() => clearErrors(['followUp', 'date', 'time']), [choice, date, time, clearErrors]);

  return (
    <>
      <FormChips
        control={control}
        name="followUp"
        label={t('contactNotes.followUp')}
        hint={choice === 'tomorrow_morning' ? morningHint : undefined}
        options={FOLLOW_UP_CHOICES.map((value) => ({
          value,
          label: t(`contactNotes.followUps.${value}`),
        }))}
      />
      {choice === 'picked' && (
        <>
          <FormDate control={control} name="date" label={t('contactNotes.date')} opensAt={today} />
          <TimeField
            label={t('contactNotes.time')}
            hint={t('contactNotes.timeHint')}
            value={time}
            error={timeField.error}
            onChange={timeField.onChange}
          />
        </>
      )}
    </>
  );
}

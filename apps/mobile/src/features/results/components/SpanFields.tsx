import type { ResultsQuery } from '@mendalong/shared/contracts/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '#components/ui/DateField.tsx';
import { Stack } from '#components/ui/layout.ts';
import { SelectField } from '#components/ui/SelectField.tsx';
import { usePhoneDate } from '#store/usePhoneDate.ts';
import { isBackwards, SPAN_CHOICES, type SpanChoice } from '../spans';

interface Props {
  choice: SpanChoice;
  onChoose: (choice: SpanChoice) => void;
  dates: ResultsQuery;
  onPickDates: (dates: ResultsQuery) => void;
}

export function SpanFields({ choice, onChoose, dates, onPickDates }: Props): ReactElement {
  const { t } = useTranslation();
  const today = usePhoneDate();
  return (
    <Stack>
      <SelectField
        label={t('results.startDates')}
        options={SPAN_CHOICES.map((value) => ({ value, label: t(`results.spans.${value}`) }))}
        value={choice}
        onChange={onChoose}
      />
      {choice === 'dates' && (
        <>
          <DateField
            label={t('results.firstDate')}
            value={dates.from ?? ''}
            opensAt={today}
            onChange={(from) => onPickDates({ ...dates, from })}
          />
          <DateField
            label={t('results.lastDate')}
            value={dates.to ?? ''}
            opensAt={today}
            error={isBackwards(dates) ? t('results.backwards') : undefined}
            onChange={(to) => onPickDates({ ...dates, to })}
          />
        </>
      )}
    </Stack>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { MultiChips } from '#components/ui/Chips.tsx';
import { Field } from '#components/ui/Field.tsx';
import { IconButton } from '#components/ui/IconButton.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { TimeField } from '#components/ui/TimeField.tsx';
import type { Period } from '../periods';
import { useHoursWording, type PeriodFault } from '../useHoursWording';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const USUAL_WEEK: Period = { weekdays: [1, 2, 3, 4, 5], opensAt: '08:00', closesAt: '17:00' };

interface Props {
  periods: Period[];
  fault: PeriodFault | undefined;
  onChange: (periods: Period[]) => void;
}

export function PeriodFields({ periods, fault, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isFirst = periods.length === 0;
  return (
    <>
      {periods.map((period, index) => (
        <PeriodCard
          key={index}
          number={index + 1}
          period={period}
          fault={fault?.index === index ? fault : undefined}
          onChange={(changed) =>
            onChange(periods.map((each) => (each === period ? changed : each)))
          }
          onRemove={() => onChange(periods.filter((each) => each !== period))}
        />
      ))}
      <Button
        variant="tinted"
        icon="add"
        label={t(isFirst ? 'openingHours.addUsual' : 'openingHours.addMore')}
        onPress={() =>
          onChange([...periods, isFirst ? USUAL_WEEK : { ...USUAL_WEEK, weekdays: [] }])
        }
      />
    </>
  );
}

interface CardProps {
  number: number;
  period: Period;
  fault: PeriodFault | undefined;
  onChange: (period: Period) => void;
  onRemove: () => void;
}

function PeriodCard({ number, period, fault, onChange, onRemove }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { dayName } = useHoursWording();
  const errorOf = (field: PeriodFault['field']): string | undefined =>
    fault?.field === field ? fault.message : undefined;

  return (
    <Card>
      <Inline>
        <Fill>
          <Text variant="subheading">{t('openingHours.period', { number })}</Text>
        </Fill>
        <IconButton
          icon="trash-outline"
          label={t('openingHours.removePeriod', { number })}
          onPress={onRemove}
        />
      </Inline>
      <Field label={t('openingHours.days')} error={errorOf('weekdays')}>
        <MultiChips
          label={t('openingHours.days')}
          options={WEEKDAYS.map((weekday) => ({ value: weekday, label: dayName(weekday) }))}
          value={period.weekdays}
          onChange={(weekdays) => onChange({ ...period, weekdays })}
        />
      </Field>
      <TimeField
        label={t('openingHours.opens')}
        value={period.opensAt}
        onChange={(opensAt) => onChange({ ...period, opensAt })}
      />
      <TimeField
        label={t('openingHours.closes')}
        error={errorOf('closesAt')}
        value={period.closesAt}
        onChange={(closesAt) => onChange({ ...period, closesAt })}
      />
    </Card>
  );
}

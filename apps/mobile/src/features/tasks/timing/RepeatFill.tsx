import { MOST_TIMES } from '@mendalong/shared/contracts/taskTiming';
import { readWholeNumber } from '@mendalong/shared/rules/numbers';
import type { Problem } from '@mendalong/shared/text/problems';
import { describeMinutes } from '@mendalong/shared/text/timingWords';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Chips } from '#components/ui/Chips.tsx';
import { Field } from '#components/ui/Field.tsx';
import { TextField } from '#components/ui/TextField.tsx';
import { useFormat } from '#localization/useFormat.ts';
import type { Repeat } from './slots';

const GAPS_IN_MINUTES = [10, 15, 20, 30, 60, 120, 180, 240, 360];

interface Props {
  /** The name of the entry that is repeated. */
  lastName: string;
  /** Adds the repeats, or says why it cannot. */
  onFill: (repeat: Repeat) => Problem | null;
}

/** Enters many evenly spaced times at once, such as a cup every 15 minutes. */
export function RepeatFill({ lastName, onFill }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const [gapMinutes, setGapMinutes] = useState(60);
  const [count, setCount] = useState('');
  const [refusal, setRefusal] = useState<Problem | null>(null);

  function fill(): void {
    const read = readWholeNumber(count);
    const isPossible = 'value' in read && read.value >= 2 && read.value <= MOST_TIMES;
    const problem = isPossible ? onFill({ gapMinutes, count: read.value }) : 'repeatsOutOfRange';
    setRefusal(problem);
    setOpen(problem !== null);
  }

  if (!isOpen) {
    return (
      <Button
        small
        variant="plain"
        icon="repeat"
        label={t('taskTiming.repeat')}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <Card>
      <Field label={t('taskTiming.repeatGap')}>
        <Chips
          label={t('taskTiming.repeatGap')}
          options={GAPS_IN_MINUTES.map((value) => ({ value, label: describeMinutes(value) }))}
          value={gapMinutes}
          onChange={setGapMinutes}
        />
      </Field>
      <TextField
        label={t('taskTiming.repeatCount', { name: lastName })}
        inputMode="numeric"
        value={count}
        error={refusal ? format.problem(refusal) : undefined}
        onChange={setCount}
      />
      <Button small variant="tinted" label={t('taskTiming.fill')} onPress={fill} />
      <Button small variant="plain" label={t('common.cancel')} onPress={() => setOpen(false)} />
    </Card>
  );
}

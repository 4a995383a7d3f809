import { MOST_TIMES, type Times } from '@mendalong/shared/contracts/taskTiming';
import type { Problem } from '@mendalong/shared/text/problems';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Field } from '#components/ui/Field.tsx';
import { IconButton } from '#components/ui/IconButton.tsx';
import { Fill, Inline, Stack } from '#components/ui/layout.ts';
import { TimeField } from '#components/ui/TimeField.tsx';
import { RepeatFill } from './RepeatFill';
import { freeSlot, withRepeatedTimes, type Repeat } from './slots';

/** Brings the bin level with the picker's box, under its label. */
const BIN_OFFSET = 28;

interface Props {
  value: Times;
  onChange: (times: Times) => void;
  /** The task's times when the form was opened. */
  savedTimes?: Times;
  error?: string;
}

/** A task's times of day. `typedTimesSchema` checks them, and `useBoundField` binds them to a form. */
export function TimesField({ value, onChange, savedTimes = [], error }: Props): ReactElement {
  const { t } = useTranslation();
  const nameAt = (position: number): string => t('taskTiming.time', { number: position + 1 });
  const hasRoom = value.length < MOST_TIMES;

  function fill(repeat: Repeat): Problem | null {
    const filled = withRepeatedTimes(value, savedTimes, repeat);
    if ('problem' in filled) return filled.problem;
    onChange(filled.times);
    return null;
  }

  return (
    <Field
      label={t('taskTiming.times')}
      hint={t(value.length === 0 ? 'taskTiming.noTimes' : 'taskTiming.timesHint')}
      error={error}
    >
      <Stack $gap="xs">
        {value.map(({ slot, at }, position) => (
          <Inline key={slot} $gap="xxs" style={{ alignItems: 'flex-start' }}>
            <Fill>
              <TimeField
                label={nameAt(position)}
                value={at}
                onChange={(picked) =>
                  onChange(value.map((time) => (time.slot === slot ? { slot, at: picked } : time)))
                }
              />
            </Fill>
            <Stack style={{ marginTop: BIN_OFFSET }}>
              <IconButton
                icon="trash-outline"
                label={t('pathwayForms.removeEntry', { name: nameAt(position) })}
                onPress={() => onChange(value.filter((time) => time.slot !== slot))}
              />
            </Stack>
          </Inline>
        ))}
        {hasRoom && (
          <Button
            small
            variant="tinted"
            icon="add"
            label={t('taskTiming.addTime')}
            onPress={() => onChange([...value, { slot: freeSlot(value, savedTimes), at: '' }])}
          />
        )}
        {hasRoom && value.length > 0 && (
          <RepeatFill lastName={nameAt(value.length - 1)} onFill={fill} />
        )}
      </Stack>
    </Field>
  );
}

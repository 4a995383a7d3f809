import type { TaskState } from '@mendalong/shared/contracts/tasks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { taskStates, type DayProps } from '#store/day/dayProgress.ts';
import { useRecordsOn } from '#store/day/useRecordsOn.ts';

export function DayProgress({ day, askedAt }: DayProps): ReactElement {
  return <DayProgressView states={taskStates(day, useRecordsOn(day.tasks, askedAt))} />;
}

/** For the hero: how many of the day's tasks are done. */
export function DayProgressView({ states }: { states: TaskState[] }): ReactElement | null {
  const { t } = useTranslation();
  const total = states.length;
  const done = states.filter((state) => state === 'done').length;
  if (total === 0) return null;

  return (
    <Wrap style={{ rowGap: 0 }}>
      <Track>
        <Bar style={{ width: `${(100 * done) / total}%` }} />
      </Track>
      <Text variant="label" ink="onHero">
        {t('today.doneCount', { done, total })}
      </Text>
    </Wrap>
  );
}

const Track = styled.View`
  flex-grow: 1;
  min-width: 80px;
  overflow: hidden;
  border-radius: 4px;
  background-color: ${({ theme }) => `${theme.colors.onHero}40`};
`;

const Bar = styled.View`
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.onHero};
`;

import type { Task } from '@mendalong/shared/contracts/tasks';
import type { Offer } from '@mendalong/shared/rules/taskOffer';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Icon } from '#components/ui/Icon.tsx';
import { Fill, Inline, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import type { Tone } from '#theme/theme.ts';
import { useTaskStatus } from '../useTaskStatus';

/** Below this width at ordinary text size, "10:00 AM" does not fit beside a box in half a card. */
const NARROWEST_FOR_TWO = 320;

interface Props {
  task: Task;
  offer: Offer;
  time: string;
  /** For screen readers. */
  name: string;
  onOpen: () => void;
  /** Without it, the tile opens the task. */
  onToggle: (() => void) | undefined;
}

export function TimeGrid({ children }: { children: ReactNode }): ReactElement {
  return <Grid $gap="xs">{children}</Grid>;
}

/** One of a task's times. The whole tile is its checkbox. */
export function TimeTile({ task, offer, time, name, onOpen, onToggle }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { icon, tone, word, label } = useTaskStatus(task, offer);
  const isDone = task.state === 'done';
  const box = isDone ? 'checkbox' : 'square-outline';

  return (
    <Touchable
      role={onToggle ? 'checkbox' : 'button'}
      aria-label={`${name}, ${label}`}
      aria-checked={onToggle && isDone}
      style={{ width: width / fontScale < NARROWEST_FOR_TWO ? '100%' : '48%' }}
      onPress={onToggle ?? onOpen}
    >
      <Face $gap="xxs" $tone={tone}>
        <Icon name={onToggle ? box : icon} ink={tone} size={24} />
        <Fill>
          <Text variant="strong">{time}</Text>
          <Text variant="small" ink={tone}>
            {word}
          </Text>
        </Fill>
      </Face>
    </Touchable>
  );
}

const Grid = styled(Wrap)`
  align-items: stretch;
  justify-content: space-between;
`;

const Face = styled(Inline)<{ $tone: Tone }>`
  flex-grow: 1;
  min-height: ${({ theme }) => theme.size.row}px;
  padding: ${({ theme }) => theme.space.xs}px;
  padding-right: 0;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border: 1px solid
    ${({ theme, $tone }) => ($tone === 'accent' ? theme.tones.accent.ink : theme.tones[$tone].tint)};
  background-color: ${({ theme, $tone }) => ($tone === 'accent' ? theme.colors.card : theme.tones[$tone].tint)};
`;

import type { Task } from '@mendalong/shared/contracts/tasks';
import type { Offer } from '@mendalong/shared/rules/taskOffer';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from '#components/ui/Icon.tsx';
import { Fill, Inline, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useTaskStatus } from '../useTaskStatus';

/** At ordinary text size, "10:00 AM" and its box fit in this. A tick never changes a tile's width. */
const NARROWEST_TILE = 98;
/** No tile is wider than a small phone's card, whatever the text size. */
const WIDEST_TILE = 240;

interface Props {
  task: Task;
  offer: Offer;
  time: string;
  /** For screen readers. */
  name: string;
  /** Where there is room for that many. */
  perLine: 2 | 3;
  /** It is filled while it waits. */
  isLead: boolean;
  onOpen: () => void;
  /** Without it, the tile opens the task. */
  onToggle: (() => void) | undefined;
}

export function TimeTiles({ children }: { children: ReactNode }): ReactElement {
  return (
    <Wrap $gap="xs" style={{ alignItems: 'stretch' }}>
      {children}
    </Wrap>
  );
}

/** One of a task's times. The whole tile is its checkbox. */
export function TimeTile(props: Props): ReactElement {
  const { task, offer, time, name, perLine, isLead, onOpen, onToggle } = props;
  const { fontScale } = useWindowDimensions();
  const { colors, tones } = useTheme();
  const { icon, tone, word, label } = useTaskStatus(task, offer);
  const isDone = task.state === 'done';
  const isWaiting = task.state === 'due' && offer === 'open';
  const isFilled = isLead && isWaiting;
  const box = isDone ? 'checkbox' : 'square-outline';
  const ground = isWaiting ? colors.card : tones[tone].tint;

  return (
    <Touchable
      role={onToggle ? 'checkbox' : 'button'}
      aria-label={isWaiting ? name : `${name}, ${label}`}
      aria-checked={onToggle && isDone}
      style={{
        flexGrow: 1,
        flexBasis: perLine === 2 ? '40%' : '30%',
        minWidth: Math.min(NARROWEST_TILE * fontScale, WIDEST_TILE),
      }}
      onPress={onToggle ?? onOpen}
    >
      <Face
        $gap="xxs"
        style={{
          backgroundColor: isFilled ? tones.accent.ink : ground,
          borderColor: isWaiting ? tones.accent.ink : ground,
        }}
      >
        <Icon name={onToggle ? box : icon} ink={isFilled ? 'onAccent' : tone} size={20} />
        <Fill>
          <Text variant="label" ink={isFilled ? 'onAccent' : 'text'}>
            {time}
          </Text>
          {!isWaiting && (
            <Text variant="caption" ink={tone}>
              {word}
            </Text>
          )}
        </Fill>
      </Face>
    </Touchable>
  );
}

const Face = styled(Inline)`
  flex-grow: 1;
  min-height: 48px;
  padding: ${({ theme: { space } }) => `${space.xxs}px 0 ${space.xxs}px 6px`};
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 1px;
`;

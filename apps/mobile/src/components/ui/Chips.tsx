import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Theme } from '#theme/theme.ts';
import type { Option } from './Choice';
import { Icon } from './Icon';
import { Inline, Wrap } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TICK_SIZE = 16;

export interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few short ones. */
export function Chips<Value>({ label, options, value, onChange }: ChipsProps<Value>): ReactElement {
  return (
    <Group $gap="xs" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            style={{ flexGrow: 1, maxWidth: '100%' }}
            onPress={() => onChange(option.value)}
          >
            <Chip $gap="xxs" $isChosen={isChosen}>
              {isChosen && <Icon name="checkmark" ink="onAccent" size={TICK_SIZE} />}
              <Text variant="label" ink={isChosen ? 'onAccent' : 'secondary'}>
                {option.label}
              </Text>
            </Chip>
          </Touchable>
        );
      })}
    </Group>
  );
}

/** The tick takes its room from the padding, so that choosing never moves chips to another line. */
function sidePadding({ space }: Theme, isChosen: boolean): number {
  return isChosen ? space.md - (TICK_SIZE + space.xxs) / 2 : space.md;
}

/** Five chips of one digit fit across a card on the narrowest phone. */
const Group = styled(Wrap)`
  column-gap: 6px;
`;

const Chip = styled(Inline)<{ $isChosen: boolean }>`
  min-width: ${({ theme }) => theme.size.target}px;
  min-height: ${({ theme }) => theme.size.target}px;
  justify-content: center;
  padding: ${({ theme }) => theme.space.xxs}px
    ${({ theme, $isChosen }) => sidePadding(theme, $isChosen)}px;
  border-radius: ${({ theme }) => theme.radius.sheet}px;
  border: 1px solid
    ${({ theme, $isChosen }) => ($isChosen ? theme.tones.accent.ink : theme.colors.outline)};
  background-color: ${({ theme, $isChosen }) => ($isChosen ? theme.tones.accent.ink : theme.colors.card)};
`;

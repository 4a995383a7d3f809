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
      {options.map((option) => (
        <ChipButton
          key={option.label}
          role="radio"
          label={option.label}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Group>
  );
}

interface MultiChipsProps<Value> extends Pick<ChipsProps<Value>, 'label' | 'options'> {
  value: Value[];
  /** The chosen values, in the order of the options. */
  onChange: (values: Value[]) => void;
}

/** Any number of choices among a few short ones. */
export function MultiChips<Value>({
  label,
  options,
  value,
  onChange,
}: MultiChipsProps<Value>): ReactElement {
  function toggle(pressed: Value): void {
    const all = options.map((option) => option.value);
    onChange(
      all.filter((each) => (each === pressed ? !value.includes(each) : value.includes(each)))
    );
  }

  return (
    <Group $gap="xs" role="group" aria-label={label}>
      {options.map((option) => (
        <ChipButton
          key={option.label}
          role="checkbox"
          label={option.label}
          isChosen={value.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
    </Group>
  );
}

interface ChipButtonProps {
  role: 'radio' | 'checkbox';
  label: string;
  isChosen: boolean;
  onPress: () => void;
}

function ChipButton({ role, label, isChosen, onPress }: ChipButtonProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      style={{ flexGrow: 1, maxWidth: '100%' }}
      onPress={onPress}
    >
      <Chip $gap="xxs" $isChosen={isChosen}>
        {isChosen && <Icon name="checkmark" ink="onAccent" size={TICK_SIZE} />}
        <Text variant="label" ink={isChosen ? 'onAccent' : 'secondary'}>
          {label}
        </Text>
      </Chip>
    </Touchable>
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

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

/** Takes the whole end of its card, so that an unsteady thumb need not land on the box itself. */
export function Checkbox({ label, isChecked, onPress }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={{ alignSelf: 'stretch', justifyContent: 'center' }}
      onPress={onPress}
    >
      <Box $isChecked={isChecked}>
        {isChecked && <Icon name="checkmark" ink="onAccent" size={24} />}
      </Box>
    </Touchable>
  );
}

const Box = styled.View<{ $isChecked: boolean }>`
  width: 36px;
  height: 36px;
  margin: ${({ theme }) => theme.space.md}px;
  margin-left: ${({ theme }) => theme.space.sm}px;
  align-items: center;
  justify-content: center;
  border-radius: 10px;
  border: 2px solid
    ${({ theme, $isChecked }) => ($isChecked ? theme.tones.accent.ink : theme.colors.outline)};
  background-color: ${({ theme, $isChecked }) => ($isChecked ? theme.tones.accent.ink : 'transparent')};
`;

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from './Icon';
import type { Ink } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  ink?: Ink;
  label: string;
  /** Every tap counts, as on a stepper. */
  repeats?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, ink, label, repeats, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} repeats={repeats} onPress={onPress}>
      <Target>
        <Icon name={icon} ink={ink} size={24} />
      </Target>
    </Touchable>
  );
}

const Target = styled.View`
  width: ${({ theme }) => theme.size.target}px;
  height: ${({ theme }) => theme.size.target}px;
  align-items: center;
  justify-content: center;
`;

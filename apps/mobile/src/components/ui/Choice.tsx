import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from './Icon';
import { Fill, Inline } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props {
  role: 'radio' | 'checkbox';
  label: string;
  caption?: string;
  /** More lines under the caption. */
  children?: ReactNode;
  isChosen: boolean;
  onPress: () => void;
}

/** One full-width option among several. */
export function Choice({ role, label, caption, children, isChosen, onPress }: Props): ReactElement {
  return (
    <Touchable role={role} aria-checked={isChosen} onPress={onPress}>
      <Outlined $isChosen={isChosen}>
        <Icon name={markOf(role, isChosen)} ink={isChosen ? 'accent' : 'caption'} size={26} />
        <Fill>
          <Text variant={isChosen ? 'strong' : 'body'}>{label}</Text>
          {caption !== undefined && (
            <Text variant="small" ink="secondary">
              {caption}
            </Text>
          )}
          {children}
        </Fill>
      </Outlined>
    </Touchable>
  );
}

function markOf(role: Props['role'], isChosen: boolean): IconName {
  if (role === 'radio') return isChosen ? 'radio-button-on' : 'radio-button-off';
  return isChosen ? 'checkbox' : 'square-outline';
}

const Outlined = styled(Inline)<{ $isChosen: boolean }>`
  min-height: ${({ theme }) => theme.size.row}px;
  padding: ${({ theme }) => theme.space.xs}px ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border: 2px solid
    ${({ theme, $isChosen }) => ($isChosen ? theme.tones.accent.ink : theme.colors.divider)};
  background-color: ${({ theme, $isChosen }) => ($isChosen ? theme.tones.accent.tint : theme.colors.card)};
`;

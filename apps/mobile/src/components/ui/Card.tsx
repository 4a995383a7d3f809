import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { Stack } from './layout';

/** The shadow is not in the CSS, because styled-components turns it into styles that only iOS draws. */
function Shadowed({ style, ...props }: ViewProps): ReactElement {
  return <View style={[{ boxShadow: '0 2px 8px rgba(15, 23, 42, 0.04)' }, style]} {...props} />;
}

export const Card = styled(Stack).attrs({ as: Shadowed })`
  padding: ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.card};
`;

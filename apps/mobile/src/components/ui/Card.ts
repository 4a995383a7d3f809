import styled from 'styled-components/native';
import { Stack } from './layout';

export const Card = styled(Stack)`
  padding: ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.card};
  box-shadow: 0 2px 8px rgba(15, 23, 42, 0.04);
`;

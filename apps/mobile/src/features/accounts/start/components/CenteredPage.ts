import styled from 'styled-components/native';

export const CenteredPage = styled.View`
  flex: 1;
  justify-content: center;
  padding: ${({ theme }) => theme.space.lg}px;
  background-color: ${({ theme }) => theme.colors.page};
`;

import styled from 'styled-components/native';
import { Page } from '../../../components/ui/layout';

export const CenteredPage = styled(Page)`
  justify-content: center;
  padding: ${({ theme }) => theme.space.lg}px;
`;

import styled from 'styled-components/native';
import type { Tone } from '#theme/theme.ts';
import { Card } from './Card';

/** The answer to a screen's question. Its coloured outline sets it apart from the plain cards below. */
export const LeadCard = styled(Card)<{ $tone?: Tone }>`
  border: 2px solid ${({ theme, $tone = 'accent' }) => theme.tones[$tone].ink};
`;

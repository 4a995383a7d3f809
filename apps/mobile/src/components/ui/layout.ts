import styled from 'styled-components/native';
import type { Theme } from '#theme/theme.ts';

interface Spaced {
  $gap?: keyof Theme['space'];
}

/** Children one under another. */
export const Stack = styled.View<Spaced>`
  gap: ${({ theme, $gap = 'sm' }) => theme.space[$gap]}px;
`;

export const Centered = styled(Stack)`
  align-items: center;
`;

/** Children side by side. Put the one that should take the spare width in a `Fill`. */
export const Inline = styled(Stack)`
  flex-direction: row;
  align-items: center;
`;

/** Children side by side, going on to more lines when the text is large or the phone is narrow. */
export const Wrap = styled(Inline)`
  flex-wrap: wrap;
`;

/** Like `Wrap`, with the children pushed to the two ends. */
export const Spread = styled(Wrap)`
  justify-content: space-between;
`;

export const Fill = styled.View`
  flex: 1;
`;

/** Takes the spare width in a `Wrap`, or a line of its own where its words need one. */
export const Grow = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;

import { isSafeLink } from '@mendalong/shared/rules/library';
import type { MarkedToken, Token, Tokens } from 'marked';
import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { acceptTap } from '#components/ui/doubleTap.ts';
import { useOpenLink } from '#hooks/useOpenLink.ts';
import { visibleTokens } from '../visibleTokens';

/** The inside of a paragraph or a heading. It belongs in a `Text`, whose look it inherits. */
export function Phrases({ tokens }: { tokens: Token[] }): ReactNode {
  return visibleTokens(tokens).map((token, position) => <Phrase key={position} token={token} />);
}

function Phrase({ token }: { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'strong':
      return (
        <Bold>
          <Phrases tokens={token.tokens} />
        </Bold>
      );
    case 'em':
      return (
        <Italic>
          <Phrases tokens={token.tokens} />
        </Italic>
      );
    case 'link':
      return isSafeLink(token.href) ? <Link link={token} /> : <Phrases tokens={token.tokens} />;
    case 'br':
      return '\n';
    // An image gives its description: fetching it would tell another site what the patient reads.
    case 'image':
    case 'text':
      return token.text;
    default:
      return token.raw;
  }
}

function Link({ link }: { link: Tokens.Link }): ReactElement {
  const open = useOpenLink(link.href);
  return (
    <Underlined role="link" onPress={(event) => acceptTap(event) && open()}>
      <Phrases tokens={link.tokens} />
    </Underlined>
  );
}

const Bold = styled.Text`
  font-weight: 700;
`;

const Italic = styled.Text`
  font-style: italic;
`;

const Underlined = styled.Text`
  color: ${({ theme }) => theme.tones.accent.ink};
  text-decoration-line: underline;
`;

import type { MarkedToken, Token, Tokens } from 'marked';
import { useMemo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Fill, Inline, Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { readArticle } from '../readArticle';
import { visibleTokens } from '../visibleTokens';
import { ArticleTable } from './ArticleTable';
import { Phrases } from './Phrases';

const BULLET = '•';

/** Markdown, drawn with the kit's own text. HTML is shown as it was typed. */
export function Article({ markdown }: { markdown: string }): ReactElement {
  const tokens = useMemo(() => readArticle(markdown), [markdown]);
  return <Blocks tokens={tokens} />;
}

function Blocks({ tokens }: { tokens: Token[] }): ReactElement {
  return (
    <Stack>
      {visibleTokens(tokens).map((token, position) => (
        <Block key={position} token={token} />
      ))}
    </Stack>
  );
}

function Block({ token }: { token: MarkedToken }): ReactElement {
  switch (token.type) {
    case 'heading':
      return (
        <Heading variant={token.depth <= 2 ? 'heading' : 'subheading'}>
          <Phrases tokens={token.tokens} />
        </Heading>
      );
    case 'paragraph':
    case 'text':
      return (
        <Text>
          <Phrases tokens={token.tokens ?? [token]} />
        </Text>
      );
    case 'list':
      return <List list={token} />;
    case 'table':
      return <ArticleTable table={token} />;
    case 'blockquote':
      return (
        <Callout>
          <Text>
            <Phrases tokens={token.tokens} />
          </Text>
        </Callout>
      );
    case 'hr':
      return <Divider />;
    default:
      return <Text>{token.raw.trim()}</Text>;
  }
}

function List({ list }: { list: Tokens.List }): ReactElement {
  return (
    <Stack $gap="xs" role="list">
      {list.items.map((item, position) => {
        const mark = markOf(item, list);
        return (
          <ListItem key={position} $gap="xs" role="listitem">
            <Marker variant="strong" ink="accent" centered aria-hidden={mark === BULLET}>
              {mark}
            </Marker>
            {item.task && <Text>{item.checked ? '☑' : '☐'}</Text>}
            <Fill>
              <Blocks tokens={item.tokens} />
            </Fill>
          </ListItem>
        );
      })}
    </Stack>
  );
}

/**
 * Keeps the typed mark, since `+`, a single `*` or a lone `-` may have a meaning. Other stars and
 * dashes become bullets, and a list typed as 1. 1. 1. is numbered in order.
 */
function markOf(item: Tokens.ListItem, { items }: Tokens.List): string {
  const areAllOnes = items.every((other) => typedMarkOf(other) === '1.');
  if (areAllOnes) return `${items.indexOf(item) + 1}.`;

  const typed = typedMarkOf(item);
  const isBullet = typed === '-' || (typed === '*' && items.length > 1);
  return isBullet && item.text !== '' ? BULLET : typed;
}

function typedMarkOf({ raw }: Tokens.ListItem): string {
  return /\S+/.exec(raw)?.[0] ?? '';
}

const Heading = styled(Text)`
  margin-top: ${({ theme }) => theme.space.xs}px;
`;

const ListItem = styled(Inline)`
  align-items: flex-start;
`;

const Marker = styled(Text)`
  min-width: ${({ theme }) => theme.space.lg}px;
`;

const Callout = styled.View`
  padding: ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.tones.accent.tint};
`;

const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { useMemo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Card } from '../../../components/ui/Card';
import { Fill, Inline, Stack } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { visibleTokens } from '../visibleTokens';
import { Phrases } from './Phrases';

/** Markdown, drawn with the kit's own text. HTML is shown as it was typed. */
export function Article({ markdown }: { markdown: string }): ReactElement {
  const tokens = useMemo(() => Lexer.lex(markdown, { gfm: true, breaks: true }), [markdown]);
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
      return <Table table={token} />;
    case 'blockquote':
      return (
        <Callout>
          <Blocks tokens={token.tokens} />
        </Callout>
      );
    case 'hr':
      return <Divider />;
    case 'code':
      return <Text>{token.text}</Text>;
    default:
      return <Text>{token.raw.trim()}</Text>;
  }
}

function List({ list }: { list: Tokens.List }): ReactElement {
  return (
    <Stack $gap="xs" role="list">
      {list.items.map((item, position) => (
        <ListItem key={position} $gap="xs" role="listitem">
          <Marker variant="strong" ink="accent" centered aria-hidden={!list.ordered}>
            {list.ordered ? `${Number(list.start) + position}.` : '•'}
          </Marker>
          <Fill>
            <Blocks tokens={item.tokens} />
          </Fill>
        </ListItem>
      ))}
    </Stack>
  );
}

/** Columns do not fit a phone with large text, so each row becomes a card of labelled lines. */
function Table({ table }: { table: Tokens.Table }): ReactElement {
  return (
    <Stack $gap="xs">
      {table.rows.map((cells, row) => (
        <Card key={row} $gap="xs">
          {cells.map((cell, column) => (
            <Stack key={column} $gap="xxs">
              <Text variant="label" ink="secondary">
                <Phrases tokens={table.header[column]?.tokens ?? []} />
              </Text>
              <Text>
                <Phrases tokens={cell.tokens} />
              </Text>
            </Stack>
          ))}
        </Card>
      ))}
    </Stack>
  );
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

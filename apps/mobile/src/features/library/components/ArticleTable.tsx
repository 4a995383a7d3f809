import type { Tokens } from 'marked';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '#components/ui/Card.tsx';
import { Stack, Wrap } from '#components/ui/layout.ts';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Phrases } from './Phrases';

/** Fits a word like "Paracetamol" at ordinary text size. */
const NARROWEST_CELL = 96;

interface Props {
  table: Tokens.Table;
}

export function ArticleTable({ table }: Props): ReactElement {
  const hasHeadings = table.header.some(({ text }) => text !== '');
  return hasHeadings ? <LabelledCards table={table} /> : <Grid table={table} />;
}

/** Columns do not fit a phone with large text, so each row becomes a card of labelled lines. */
function LabelledCards({ table }: Props): ReactElement {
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

/** Every cell has the same width, so all rows wrap at the same column on a narrow screen. */
function Grid({ table }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexBasis: NARROWEST_CELL * fontScale, flexGrow: 1, flexShrink: 1 };
  return (
    <RowGroup>
      {table.rows.map((cells, row) => (
        <Wrap key={row} $gap="xs" style={{ alignItems: 'flex-start' }}>
          {cells.map((cell, column) => (
            <View key={column} style={cellStyle}>
              <Text>
                <Phrases tokens={cell.tokens} />
              </Text>
            </View>
          ))}
        </Wrap>
      ))}
    </RowGroup>
  );
}

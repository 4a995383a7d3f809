import type { ReactElement } from 'react';
import { Fill, Inline, Stack } from './layout';
import { useIsCramped } from './useIsCramped';

interface Props {
  /** How many times as wide as the second the first is. */
  firstShare?: number;
  children: [ReactElement, ReactElement];
}

/** Two short fields side by side, unless the text is too large for that. */
export function FieldPair({ firstShare = 1, children: [first, second] }: Props): ReactElement {
  if (useIsCramped()) {
    return (
      <Stack>
        {first}
        {second}
      </Stack>
    );
  }
  return (
    <Inline style={{ alignItems: 'flex-start' }}>
      <Fill style={{ flexGrow: firstShare }}>{first}</Fill>
      <Fill>{second}</Fill>
    </Inline>
  );
}

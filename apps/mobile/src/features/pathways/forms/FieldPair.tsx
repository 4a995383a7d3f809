import type { ReactElement } from 'react';
import { Fill, Inline } from '../../../components/ui/layout';

/** Two short fields side by side. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  return (
    <Inline style={{ alignItems: 'flex-start' }}>
      <Fill>{first}</Fill>
      <Fill>{second}</Fill>
    </Inline>
  );
}

import type { ReactElement } from 'react';
import { Fill, Inline } from '../../../components/ui/layout';

interface Props {
  children: [ReactElement, ReactElement];
}

/** Two short fields side by side. */
export function FieldPair({ children: [first, second] }: Props): ReactElement {
  return (
    <Inline style={{ alignItems: 'flex-start' }}>
      <Fill>{first}</Fill>
      <Fill>{second}</Fill>
    </Inline>
  );
}

import type { Measurement } from '@mendalong/shared/contracts/measurements';
import type { ReactElement } from 'react';
import { Sheet } from '#components/ui/Sheet.tsx';
import { useAmounts } from '#hooks/useAmounts.ts';
import { ReadingAdvice } from './ReadingAdvice';

export interface AdvisedEntry {
  measurement: Measurement;
  clientId: string;
}

interface Props extends AdvisedEntry {
  onClose: () => void;
}

/** A sheet, because advice under a long form could be out of sight. */
export function ReadingAdviceSheet({ measurement, clientId, onClose }: Props): ReactElement {
  const { named } = useAmounts();
  return (
    <Sheet title={named(measurement)} onClose={onClose}>
      <ReadingAdvice clientIds={[clientId]} onDone={onClose} />
    </Sheet>
  );
}

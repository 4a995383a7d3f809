import type { Measurement } from '@mendalong/shared/contracts/measurements';
import type { Breach } from '@mendalong/shared/rules/breaches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/ui/Sheet';
import { useAmounts } from '../useAmounts';
import { ReadingAdvice } from './ReadingAdvice';

export interface AdvisedEntry {
  measurement: Measurement;
  breaches: Breach[];
  clientId: string;
}

interface Props extends AdvisedEntry {
  onClose: () => void;
}

/** A sheet, because advice under a long form could be out of sight. */
export function ReadingAdviceSheet({ measurement, onClose, ...advice }: Props): ReactElement {
  const { t } = useTranslation();
  const amount = useAmounts().ofMeasurement(measurement);
  const type = t(`readings.type.${measurement.type}`);
  return (
    <Sheet title={t('entry.named', { type, amount })} onClose={onClose}>
      <ReadingAdvice {...advice} onDone={onClose} />
    </Sheet>
  );
}

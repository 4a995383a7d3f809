import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Advice } from '#features/help/components/Advice.tsx';
import { MeasureAgain } from '#features/help/components/MeasureAgain.tsx';
import { useAdviceOn } from '#features/help/useAdviceOn.ts';
import { useReadingsToRepeat } from '#features/help/useReadingsToRepeat.ts';
import { useUnsentEntry } from '#store/hooks.ts';
import { isUrgent } from '#store/urgentEntries.ts';

interface Props {
  /** The outbox entries of the readings. */
  clientIds: string[];
  onDone: () => void;
  /** Goes under the advice, which must not be pushed out of view. */
  children?: ReactNode;
}

/** Any advice on readings that were just taken, and a Done button. */
export function ReadingAdvice({ clientIds, onDone, children }: Props): ReactElement {
  const { t } = useTranslation();
  const advice = useAdviceOn(clientIds);
  const toRepeat = useReadingsToRepeat(advice);
  const unsent = useUnsentEntry(...clientIds);
  const hasAdvice = advice.length > 0;
  return (
    <>
      <Advice advice={advice} />
      {!advice.some(isUrgent) &&
        toRepeat.map((reading) => <MeasureAgain key={reading.id} reading={reading} />)}
      {children}
      {hasAdvice && !unsent && <Notice tone="success" message={t('entry.reportSent')} />}
      {unsent?.answer?.status === 'refused' && (
        <Notice tone="error" message={unsent.answer.reason} />
      )}
      <Button variant={hasAdvice ? 'tinted' : 'filled'} label={t('common.done')} onPress={onDone} />
    </>
  );
}

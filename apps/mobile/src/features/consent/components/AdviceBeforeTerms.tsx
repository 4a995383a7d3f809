import type { ReactElement } from 'react';
import { useSpace } from '../../../store/hooks';
import { ImportedWarnings } from '../../healthStore/components/ImportedWarnings';
import { TodayAdvice } from '../../help/components/TodayAdvice';
import { useTodayAdvice } from '../../help/useTodayAdvice';
import { SpaceBadge } from '../../spaces/components/SpaceBadge';

/** Consent covers Today, so it repeats the advice that stands there. */
export function AdviceBeforeTerms(): ReactElement {
  const { enrolmentId } = useSpace();
  const advised = useTodayAdvice();
  const hasAdvice = advised.some(({ space }) => space.enrolmentId === enrolmentId);
  return (
    <>
      {hasAdvice && <SpaceBadge enrolmentId={enrolmentId} />}
      <TodayAdvice advised={advised} />
      <ImportedWarnings />
    </>
  );
}

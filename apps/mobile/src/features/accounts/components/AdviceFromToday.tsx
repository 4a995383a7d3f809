import type { ReactElement } from 'react';
import { TodayAdvice } from '#features/help/components/TodayAdvice.tsx';
import { useTodayAdvice } from '#features/help/useTodayAdvice.ts';
import { ImportedWarnings } from '#features/readings/healthStore/components/ImportedWarnings.tsx';
import { SpaceBadge } from '#features/spaces/components/SpaceBadge.tsx';
import { useSpace } from '#store/hooks.ts';

/** Repeats Today's advice on a screen that keeps the user from reaching Today. */
export function AdviceFromToday(): ReactElement {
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

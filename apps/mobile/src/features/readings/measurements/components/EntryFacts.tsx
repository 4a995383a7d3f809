import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import { isAddedUp, mainFieldOf } from '@mendalong/shared/readings/catalogue';
import { targetsOfType } from '@mendalong/shared/readings/chartTargets';
import { pointCovering } from '@mendalong/shared/rules/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '#components/ui/Fact.tsx';
import { Stack } from '#components/ui/layout.ts';
import { useOwnProgress } from '#features/readings/progress/useOwnProgress.ts';
import { useAmounts } from '#hooks/useAmounts.ts';

/** What helps while logging a kind of reading: today's total so far, and the patient's targets. */
export function EntryFacts({ type }: { type: MeasurementType }): ReactElement | null {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const { progress } = useOwnProgress();
  const field = mainFieldOf(type);
  const targets = targetsOfType(type, progress);
  const today = pointCovering(progress.readings[field] ?? [], progress.today);
  const showsTotal = isAddedUp(type) && type !== 'sleep' && today !== undefined;

  if (!showsTotal && targets.length === 0) return null;
  return (
    <Stack $gap="xxs">
      {showsTotal && (
        <Fact label={t('progress.figure.soFar')} value={amounts.withUnit(field, today.last)} />
      )}
      {targets.map((target) => (
        <Fact
          key={target.field}
          label={target.label}
          value={amounts.withUnit(target.field, target.value)}
        />
      ))}
    </Stack>
  );
}

import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import type { Progress } from '@mendalong/shared/contracts/progress';
import { inUseFirst } from '@mendalong/shared/readings/readingsInUse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Chips } from '#components/ui/Chips.tsx';
import { Stack } from '#components/ui/layout.ts';

const FEWEST_SHOWN = 6;

interface Props {
  progress: Pick<Progress, 'typesInUse' | 'recent'>;
  value: MeasurementType;
  onChange: (type: MeasurementType) => void;
}

/** The plan's kinds of reading come first. Rare ones that the patient never logs are folded away. */
export function KindChips({ progress, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  const [openedAt] = useState(value);

  const all = inUseFirst(progress.typesInUse);
  const familiar = [
    openedAt,
    value,
    ...progress.typesInUse,
    ...progress.recent.map(({ type }) => type),
  ];
  const shown = all.filter(
    (type, place) => isUnfolded || place < FEWEST_SHOWN || familiar.includes(type)
  );

  return (
    <Stack $gap="xxs">
      <Chips
        label={t('entry.what')}
        options={shown.map((type) => ({ value: type, label: t(`readings.type.${type}`) }))}
        value={value}
        onChange={onChange}
      />
      {shown.length < all.length && (
        <Button
          small
          variant="plain"
          icon="chevron-down"
          label={t('entry.moreKinds')}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Stack>
  );
}

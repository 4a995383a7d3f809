import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import type { OnlyFor } from '@mendalong/shared/contracts/patientOptions';
import type { ReactElement } from 'react';
import { Text } from '#components/ui/Text.tsx';
import { useOnlyForWording } from './useOnlyForWording';

interface Props {
  definition: PathwayDefinition;
  onlyFor: OnlyFor | undefined;
}

/** A line under an item in a list. An item that is for everyone has none. */
export function OnlyForCaption({ definition, onlyFor }: Props): ReactElement | null {
  const describe = useOnlyForWording(definition);
  if (!onlyFor) return null;
  return (
    <Text variant="small" ink="info">
      {describe(onlyFor)}
    </Text>
  );
}

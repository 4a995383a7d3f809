import type { ReactElement } from 'react';
import { Button } from '#components/ui/Button.tsx';
import { useStores } from '#store/hooks.ts';

interface Props {
  label: string;
  /** An item has its id before it is saved, so saving it a second time cannot add it twice. */
  onPress: (newId: string) => void;
}

export function AddButton({ label, onPress }: Props): ReactElement {
  const { device } = useStores();
  return (
    <Button
      small
      variant="tinted"
      icon="add"
      label={label}
      onPress={() => onPress(device.crypto.newId())}
    />
  );
}

import type { ComponentProps, ReactElement } from 'react';
import { Button } from './Button';
import { FailureNotice } from './FailureNotice';
import { Stack } from './layout';

export interface ButtonAction {
  run: () => void;
  isBusy?: boolean;
  failure?: string;
}

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress' | 'isBusy'> {
  action: ButtonAction;
}

/** A button that shows its work under way, with any refusal in a strip above it. */
export function ActionButton({ action, ...button }: Props): ReactElement {
  return (
    <Stack style={{ maxWidth: '100%' }}>
      <FailureNotice failure={action.failure} />
      <Button {...button} onPress={action.run} isBusy={action.isBusy} />
    </Stack>
  );
}

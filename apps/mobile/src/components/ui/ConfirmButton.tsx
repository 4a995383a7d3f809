import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  question: Omit<ComponentProps<typeof ConfirmSheet>, 'onClose'>;
}

/** A red button that asks first. The action must remove the button, which closes the question. */
export function ConfirmButton({ question, ...button }: Props): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button variant="plain" tone="error" {...button} onPress={() => setAsking(true)} />
      {isAsking && <ConfirmSheet {...question} onClose={() => setAsking(false)} />}
    </>
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';

interface Props {
  label: string;
  children: ReactNode;
}

/** Keeps the rest of a list out of the way until it is asked for. */
export function ShowMore({ label, children }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="plain"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        label={label}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && children}
    </>
  );
}

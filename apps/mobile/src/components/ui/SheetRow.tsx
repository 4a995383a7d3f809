import { useState, type ComponentProps, type ReactElement } from 'react';
import { Row } from './Row';

interface Props extends Omit<ComponentProps<typeof Row>, 'onPress'> {
  sheet: (close: () => void) => ReactElement;
}

/** A row that opens a sheet. */
export function SheetRow({ sheet, ...row }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row {...row} onPress={() => setOpen(true)} />
      {isOpen && sheet(() => setOpen(false))}
    </>
  );
}

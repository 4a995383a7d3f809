import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import { useState, type ComponentProps, type ComponentType, type ReactElement } from 'react';
import { Row } from '#components/ui/Row.tsx';
import type { ActionSheetProps } from '../actionSheetProps';

interface Props extends Pick<ComponentProps<typeof Row>, 'icon' | 'tone' | 'title'> {
  patient: PatientDetail;
  sheet: ComponentType<ActionSheetProps>;
}

/** A row that opens the sheet for one action. */
export function SheetRow({ patient, sheet: ActionSheet, ...row }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row {...row} onPress={() => setOpen(true)} />
      {isOpen && <ActionSheet patient={patient} onClose={() => setOpen(false)} />}
    </>
  );
}

import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { SheetRow } from '#components/ui/SheetRow.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { useFormat } from '#localization/useFormat.ts';
import { takeBackReadmission } from '#services/api/endings.ts';
import type { ActionSheetProps } from '../actionSheetProps';

export function Readmissions({ patient }: { patient: PatientDetail }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();

  if (patient.readmittedOn.length === 0) return null;
  return (
    <RowGroup label={t('discharge.readmission.list')}>
      {patient.readmittedOn.map((admittedOn) => (
        <SheetRow
          key={admittedOn}
          icon="bed-outline"
          title={t('discharge.readmission.on', { date: format.date(admittedOn) })}
          sheet={(close) => (
            <TakeBackSheet patient={patient} admittedOn={admittedOn} onClose={close} />
          )}
        />
      ))}
    </RowGroup>
  );
}

function TakeBackSheet({
  patient,
  admittedOn,
  onClose,
}: ActionSheetProps & { admittedOn: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const takeBack = useConfirmedChange({
    send: (api) => takeBackReadmission(api, patient.enrolmentId, admittedOn),
    doneMessage: t('discharge.readmission.takenBack'),
    onDone: onClose,
  });

  return (
    <ConfirmSheet
      title={t('discharge.readmission.takeBackQuestion', { date: format.date(admittedOn) })}
      body={t('discharge.readmission.takeBackHelp')}
      confirmLabel={t('discharge.readmission.takeBack')}
      action={takeBack}
      onClose={onClose}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { DateField } from '../../../components/ui/DateField';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { changeStartDate, startDatePreviewQuery } from '../../../services/api/planChanges';
import type { ActionSheetProps } from '../actionSheetProps';
import { useConfirmedChange } from '../useConfirmedChange';
import { ChangePreview } from './ChangePreview';
import { WhenItApplies } from './WhenItApplies';

export function StartDateSheet({ patient, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [startDate, setStartDate] = useState(patient.startDate);
  const change = useConfirmedChange({
    send: (api) => changeStartDate(api, patient.enrolmentId, startDate),
    doneMessage: t('planChange.changed'),
    onDone: onClose,
  });

  return (
    <Sheet title={t('planChange.changeStartDate')} onClose={onClose}>
      <DateField
        label={t('planChange.newStartDate')}
        hint={t('planChange.startDateHelp')}
        value={startDate}
        opensAt={patient.startDate}
        onChange={setStartDate}
      />
      {startDate !== patient.startDate && (
        <ChangePreview query={startDatePreviewQuery(patient.enrolmentId, startDate)}>
          {patient.isHeld && <Notice tone="warning" message={t('planChange.endsHold')} />}
          <WhenItApplies patient={patient} />
          <ActionButton label={t('planChange.confirmStartDate')} action={change} />
        </ChangePreview>
      )}
    </Sheet>
  );
}

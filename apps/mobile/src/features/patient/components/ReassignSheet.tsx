import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { reassignPatient } from '../../../services/api/enrolments';
import { ColleagueChoices } from '../../staff/components/ColleagueChoices';
import { useConfirmedChange } from '../../staffActions/useConfirmedChange';
import type { ActionSheetProps } from '../actionSheetProps';

export function ReassignSheet({ patient, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [staffId, setStaffId] = useState(patient.assignedStaffId);
  const reassign = useConfirmedChange({
    send: (api) => reassignPatient(api, patient.enrolmentId, staffId),
    doneMessage: t('patient.reassigned'),
    onDone: onClose,
  });

  return (
    <Sheet title={t('patient.reassign')} onClose={onClose}>
      <Text ink="secondary">{t('patient.reassignHelp')}</Text>
      <ColleagueChoices label={t('patient.assignedTo')} value={staffId} onChange={setStaffId} />
      <ActionButton
        label={t('patient.confirmReassign')}
        disabled={staffId === patient.assignedStaffId}
        action={reassign}
      />
    </Sheet>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { ColleagueChoices } from '#features/staff/components/ColleagueChoices.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { reassignPatient } from '#services/api/enrolments.ts';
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

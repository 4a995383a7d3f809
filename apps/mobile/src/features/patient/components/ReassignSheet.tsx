import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Choice } from '../../../components/ui/Choice';
import { Stack } from '../../../components/ui/layout';
import { Pending } from '../../../components/ui/Pending';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { colleaguesQuery } from '../../../services/api/colleagues';
import { reassignPatient } from '../../../services/api/enrolments';
import { useServerData } from '../../../store/useServerData';
import type { ActionSheetProps } from '../actionSheetProps';
import { useConfirmedChange } from '../useConfirmedChange';

export function ReassignSheet({ patient, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const colleagues = useServerData(colleaguesQuery());
  const [staffId, setStaffId] = useState(patient.assignedStaffId);
  const reassign = useConfirmedChange({
    send: (api) => reassignPatient(api, patient.enrolmentId, staffId),
    doneMessage: t('patient.reassigned'),
    onDone: onClose,
  });

  return (
    <Sheet title={t('patient.reassign')} onClose={onClose}>
      <Text ink="secondary">{t('patient.reassignHelp')}</Text>
      {colleagues.data ? (
        <Stack $gap="xs" role="radiogroup" aria-label={t('patient.assignedTo')}>
          {colleagues.data.map(({ id, name, isAway }) => (
            <Choice
              key={id}
              role="radio"
              label={name}
              caption={isAway ? t('patient.colleagueAway') : undefined}
              isChosen={id === staffId}
              onPress={() => setStaffId(id)}
            />
          ))}
        </Stack>
      ) : (
        <Pending source={colleagues} />
      )}
      <ActionButton
        label={t('patient.confirmReassign')}
        disabled={staffId === patient.assignedStaffId}
        action={reassign}
      />
    </Sheet>
  );
}

import type { StaffSummary } from '@mendalong/shared/contracts/staff';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Field } from '#components/ui/Field.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { deactivateStaff } from '#services/api/staff.ts';
import { ColleagueChoices } from './ColleagueChoices';

interface Props {
  member: StaffSummary;
  onClose: () => void;
}

export function DeactivateSheet({ member, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [successorId, setSuccessorId] = useState<string>();
  const { id, name, patientCount } = member;
  const question = t('staff.successor', { count: patientCount });

  const deactivate = useConfirmedChange({
    send: (api) => deactivateStaff(api, id, { successorId }),
    doneMessage: t('staff.deactivated', { name }),
    onDone: onClose,
  });

  return (
    <Sheet title={t('staff.deactivateTitle', { name })} onClose={onClose}>
      <Text ink="secondary">{t('staff.deactivateBody')}</Text>
      {patientCount > 0 && (
        <Field label={question}>
          <ColleagueChoices
            label={question}
            exceptId={id}
            value={successorId}
            onChange={setSuccessorId}
          />
        </Field>
      )}
      <ActionButton
        tone="error"
        label={t('staff.deactivateConfirm')}
        disabled={patientCount > 0 && !successorId}
        action={deactivate}
      />
    </Sheet>
  );
}

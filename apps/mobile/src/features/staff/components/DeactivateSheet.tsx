import type { StaffDetail } from '@mendalong/shared/contracts/staff';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Field } from '#components/ui/Field.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { deactivateStaff } from '#services/api/staff.ts';
import { ColleagueChoices } from './ColleagueChoices';

interface Props {
  member: StaffDetail;
  onClose: () => void;
}

export function DeactivateSheet({ member, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [successorId, setSuccessorId] = useState<string>();
  const { id, name, patientCount, isOnCall } = member;
  const needsSuccessor = patientCount > 0 || isOnCall;
  const question =
    patientCount > 0 ? t('staff.successor', { count: patientCount }) : t('staff.onCallSuccessor');

  const deactivate = useConfirmedChange({
    send: (api) => deactivateStaff(api, id, { successorId }),
    doneMessage: t('staff.deactivated', { name }),
    onDone: onClose,
  });

  return (
    <Sheet title={t('staff.deactivateTitle', { name })} onClose={onClose}>
      <Text ink="secondary">{t('staff.deactivateBody')}</Text>
      {isOnCall && <Notice tone="warning" message={t('staff.leaverIsOnCall', { name })} />}
      {needsSuccessor && (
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
        disabled={needsSuccessor && !successorId}
        action={deactivate}
      />
    </Sheet>
  );
}

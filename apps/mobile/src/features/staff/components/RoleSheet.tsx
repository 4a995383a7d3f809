import type { StaffSummary } from '@mendalong/shared/contracts/staff';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { changeRole } from '#services/api/staff.ts';
import { useProfile } from '#store/hooks.ts';
import { RoleChoices } from './RoleChoices';

interface Props {
  member: StaffSummary;
  onClose: () => void;
}

export function RoleSheet({ member, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const [role, setRole] = useState(member.role);
  const save = useConfirmedChange({
    send: (api) => changeRole(api, member.id, role),
    doneMessage: t('staff.roleChanged'),
    onDone: onClose,
  });

  return (
    <Sheet title={t('staff.changeRole')} onClose={onClose}>
      <RoleChoices value={role} onChange={setRole} />
      {member.id === user.id && role !== 'admin' && (
        <Notice tone="warning" message={t('staff.ownRoleWarning')} />
      )}
      <ActionButton label={t('staff.saveRole')} disabled={role === member.role} action={save} />
    </Sheet>
  );
}

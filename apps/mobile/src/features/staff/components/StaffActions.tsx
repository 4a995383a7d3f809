import type { StaffDetail } from '@mendalong/shared/contracts/staff';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { cancelStaffInvite } from '#services/api/staff.ts';
import { DeactivateSheet } from './DeactivateSheet';
import { RoleSheet } from './RoleSheet';

export function StaffActions({ member }: { member: StaffDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { leave } = useLeaving();
  const [sheet, setSheet] = useState<'role' | 'deactivate' | 'cancelInvite' | null>(null);
  const close = (): void => setSheet(null);
  const { id, name, status } = member;

  const cancelInvite = useConfirmedChange({
    send: (api) => cancelStaffInvite(api, id),
    doneMessage: t('staff.inviteCancelled'),
    onDone: () => {
      close();
      leave();
    },
  });

  return (
    <>
      <RowGroup>
        {(status === 'active' || status === 'invited') && (
          <Row
            icon="ribbon-outline"
            title={t('staff.changeRole')}
            onPress={() => setSheet('role')}
          />
        )}
        {status !== 'invited' && (
          <Row
            icon="eye-outline"
            title={t('clinic.audit')}
            onPress={() => navigation.navigate('AuditLog', { among: 'staff', personId: id, name })}
          />
        )}
        {status === 'active' && (
          <Row
            icon="person-remove-outline"
            tone="error"
            title={t('staff.deactivate')}
            onPress={() => setSheet('deactivate')}
          />
        )}
        {status === 'invited' && (
          <Row
            icon="close-circle-outline"
            tone="error"
            title={t('staff.cancelInvite')}
            onPress={() => setSheet('cancelInvite')}
          />
        )}
      </RowGroup>
      {sheet === 'role' && <RoleSheet member={member} onClose={close} />}
      {sheet === 'deactivate' && <DeactivateSheet member={member} onClose={close} />}
      {sheet === 'cancelInvite' && (
        <ConfirmSheet
          title={t('staff.cancelInviteTitle', { name })}
          body={t('staff.cancelInviteBody')}
          confirmLabel={t('staff.cancelInviteConfirm')}
          cancelLabel={t('staff.keepInvite')}
          action={cancelInvite}
          onClose={close}
        />
      )}
    </>
  );
}

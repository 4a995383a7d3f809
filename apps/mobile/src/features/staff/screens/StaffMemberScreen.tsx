import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { AddressFacts } from '#features/people/components/AddressFacts.tsx';
import { InviteNotice } from '#features/people/components/InviteNotice.tsx';
import { useConfirmedChange } from '#hooks/useConfirmedChange.ts';
import { reactivateStaff, resendStaffInvite, staffDetailQuery } from '#services/api/staff.ts';
import { useServerData } from '#store/useServerData.ts';
import { StaffActions } from '../components/StaffActions';
import { StaffHeading } from '../components/StaffHeading';

export function StaffMemberScreen({ route }: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { staffId } = route.params;
  const { t } = useTranslation();
  const detail = useServerData(staffDetailQuery(staffId));
  const member = detail.data;

  const resend = useConfirmedChange({
    send: (api) => resendStaffInvite(api, staffId),
    doneMessage: t('patient.inviteResent'),
  });
  const reactivate = useConfirmedChange({
    send: (api) => reactivateStaff(api, staffId),
    doneMessage: t('staff.reactivated'),
  });

  if (!member) return <PendingScreen source={detail} />;
  return (
    <Screen onRefresh={detail.refresh}>
      <OutOfDateNotice failure={detail.failure} />
      <Card>
        <StaffHeading member={member} />
        <AddressFacts person={member} />
      </Card>
      {member.status === 'invited' && member.invite && (
        <Card>
          <InviteNotice invite={member.invite} />
          <ActionButton
            variant="tinted"
            icon="mail-outline"
            label={t('patient.resendInvite')}
            action={resend}
          />
        </Card>
      )}
      <StaffActions member={member} />
      {member.status === 'deactivated' && (
        <ActionButton variant="tinted" label={t('staff.reactivate')} action={reactivate} />
      )}
    </Screen>
  );
}

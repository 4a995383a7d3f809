import type { CircleMember } from '@mendalong/shared/contracts/circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { SwitchRow } from '#components/ui/SwitchRow.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { InviteNotice } from '#features/people/components/InviteNotice.tsx';
import { resendCarerInvite, setCarerRights } from '#services/api/circle.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useReloadCircle } from '../useReloadCircle';
import { MemberHeading } from './MemberHeading';
import { RemoveMemberButton } from './RemoveMemberButton';

/** One person in the patient's own circle, with what the patient can do about them. */
export function MemberCard({ member }: { member: CircleMember }): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { enrolmentId, status } = useSpace();
  const showToast = useToast();
  const reload = useReloadCircle();

  const setRights = useAction((canCompleteTasks: boolean) =>
    setCarerRights(api, enrolmentId, member.id, { canCompleteTasks }).then(reload)
  );
  const resend = useAction(async () => {
    await resendCarerInvite(api, enrolmentId, member.id).then(reload);
    showToast(t('circle.sent', { name: member.name }));
  });

  return (
    <Card>
      <MemberHeading member={member} />
      {member.invite && <InviteNotice invite={member.invite} />}
      {status === 'active' && (
        <SwitchRow
          title={t('circle.canComplete')}
          caption={t(setRights.isBusy ? 'common.saving' : 'circle.canCompleteHelp')}
          value={member.canCompleteTasks}
          onChange={setRights.run}
        />
      )}
      <FailureNotice failure={setRights.failure} />
      {status === 'active' && member.invite && (
        <ActionButton small variant="tinted" label={t('patient.resendInvite')} action={resend} />
      )}
      <RemoveMemberButton member={member} />
    </Card>
  );
}

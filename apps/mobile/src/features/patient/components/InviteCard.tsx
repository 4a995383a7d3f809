import type { InviteStatus } from '@mendalong/shared/contracts/invites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Card } from '../../../components/ui/Card';
import { useToast } from '../../../components/ui/Toast';
import { resendInvite } from '../../../services/api/enrolments';
import { useCache, useStores } from '../../../store/hooks';
import { useAction } from '../../../store/useAction';
import { InviteNotice } from '../../enrol/components/InviteNotice';

export function InviteCard({
  enrolmentId,
  invite,
}: {
  enrolmentId: string;
  invite: InviteStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const showToast = useToast();
  const markStale = useCache((cache) => cache.markStale);

  const resend = useAction(async () => {
    await resendInvite(api, enrolmentId).finally(markStale);
    showToast(t('patient.inviteResent'));
  });

  return (
    <Card>
      <InviteNotice invite={invite} />
      <ActionButton
        variant="tinted"
        icon="mail-outline"
        label={t('patient.resendInvite')}
        action={resend}
      />
    </Card>
  );
}

import type { InviteStatus } from '@mendalong/shared/contracts/invites';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useCache } from '#store/hooks.ts';

const LOOK_AGAIN_MS = 2000;

/** Shows an unused invite's status, and refreshes it while the invite is still being sent. */
export function InviteNotice({ invite }: { invite: InviteStatus }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const markStale = useCache((cache) => cache.markStale);

  useEffect(() => {
    if (invite.state !== 'sent' || invite.delivery !== 'sending') return undefined;
    const timer = setTimeout(markStale, LOOK_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [invite, markStale]);

  if (invite.state !== 'sent') return <Notice tone="warning" message={t('patient.invite.ended')} />;
  return (
    <Notice
      tone={invite.delivery === 'failed' ? 'error' : 'info'}
      message={t(`patient.invite.${invite.delivery}`, {
        expiry: format.dateTime(invite.expiresAt),
      })}
    />
  );
}

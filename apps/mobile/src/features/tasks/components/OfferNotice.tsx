import type { Offer } from '@mendalong/shared/rules/taskOffer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { CareTeamButton } from '#features/help/components/CareTeamButton.tsx';
import { useProfile } from '#store/hooks.ts';

/** Why a task is not to be done now. */
export function OfferNotice({ offer }: { offer: Offer }): ReactElement | null {
  const { t } = useTranslation();
  switch (offer) {
    case 'open':
      return null;
    case 'early':
      return <Notice tone="info" message={t('dose.early')} />;
    case 'late':
      return <NoticeWithCall message={t('dose.late')} />;
    case 'call':
      return <CallAboutTask />;
  }
}

export function CallAboutTask(): ReactElement {
  const { t } = useTranslation();
  return <NoticeWithCall message={t('taskTimes.call')} />;
}

function NoticeWithCall({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  return (
    <Notice tone="warning" message={message}>
      <CareTeamButton label={t('help.callCareTeam')} phones={provider} />
    </Notice>
  );
}

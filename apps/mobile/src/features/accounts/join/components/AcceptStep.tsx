import type { InvitePreview } from '@mendalong/shared/contracts/invites';
import type { Profile } from '@mendalong/shared/contracts/profile';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Text } from '#components/ui/Text.tsx';
import { SignOutButton } from '#features/accounts/settings/components/SignOutButton.tsx';
import { acceptInvite } from '#services/api/invites.ts';
import { useStores } from '#store/hooks.ts';
import type { ProvenInvite } from '#store/session.ts';
import { useAction } from '#store/useAction.ts';

interface Props {
  invite: InvitePreview;
  proven: ProvenInvite;
  profile: Profile;
}

/** For an invite that is opened while signed in. Families share phones, so it names the account. */
export function AcceptStep({ invite, proven, profile }: Props): ReactElement {
  const { t } = useTranslation();
  const { api, session } = useStores();
  const { user, provider } = profile;
  const isOwnAddress = [user.email, user.phone].includes(proven.address);
  const mayAccept =
    provider.id === invite.provider.id &&
    !isOnStaff(user.role) &&
    (isOwnAddress || invite.purpose === 'carer');

  const accept = useAction(async () => {
    const accepted = await acceptInvite(api, proven);
    await session.getState().takeProfile(accepted.profile);
    session.getState().chooseSpace(accepted.enrolmentId);
    session.getState().setInviteCode(null);
  });

  return (
    <Card $gap="md">
      <Text variant="subheading">{t('join.signedInAs', { name: user.name })}</Text>
      {mayAccept && <ActionButton label={t('join.accept')} action={accept} />}
      <Text ink="secondary">{t(mayAccept ? 'join.notYou' : 'join.forAnotherAccount')}</Text>
      <SignOutButton />
    </Card>
  );
}

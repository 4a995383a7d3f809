import { CIRCLE_SIZE } from '@mendalong/shared/contracts/circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { circleQuery } from '#services/api/circle.ts';
import { useSpace } from '#store/hooks.ts';
import { useServerData } from '#store/useServerData.ts';
import { InviteButton } from '../components/InviteButton';
import { LeaveCircleButton } from '../components/LeaveCircleButton';
import { MemberCard } from '../components/MemberCard';
import { MemberGroups } from '../components/MemberGroups';
import { ReadOnlyCircle } from '../components/ReadOnlyCircle';
import { RemoveMemberButton } from '../components/RemoveMemberButton';

export function CareCircleScreen(): ReactElement {
  const { t } = useTranslation();
  const { enrolmentId, role, status } = useSpace();
  const circle = useServerData(circleQuery(enrolmentId));

  if (role === 'carer') {
    return (
      <ReadOnlyCircle circle={circle}>
        <Text ink="secondary">{t('circle.staffMayCall')}</Text>
        <LeaveCircleButton />
      </ReadOnlyCircle>
    );
  }
  if (!circle.data) return <PendingScreen source={circle} />;
  const { members, closedAccounts } = circle.data;

  return (
    <Screen
      onRefresh={circle.refresh}
      footer={status === 'active' && <InviteButton members={members} />}
    >
      {status === 'active' && (
        <Notice tone="accent" message={t('circle.introduction', { size: CIRCLE_SIZE })} />
      )}
      <OutOfDateNotice failure={circle.failure} />
      {members.length + closedAccounts.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('circle.emptyTitle')}
          body={t(status === 'active' ? 'circle.emptyBody' : 'circle.closed')}
        />
      )}
      <MemberGroups
        circle={circle.data}
        renderMember={(member) => <MemberCard key={member.id} member={member} />}
        renderRemoval={(member) => <RemoveMemberButton member={member} />}
      />
    </Screen>
  );
}

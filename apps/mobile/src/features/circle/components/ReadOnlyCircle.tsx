import type { Circle, CircleMember } from '@mendalong/shared/contracts/circle';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Card } from '#components/ui/Card.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import type { ServerData } from '#store/useServerData.ts';
import { MemberGroups } from './MemberGroups';
import { MemberHeading } from './MemberHeading';

interface Props {
  circle: ServerData<Circle>;
  renderAction?: (member: CircleMember) => ReactNode;
  /** Shown under the members. */
  children?: ReactNode;
}

/** The circle as staff and carers see it. */
export function ReadOnlyCircle({ circle, renderAction, children }: Props): ReactElement {
  const { t } = useTranslation();
  if (!circle.data) return <PendingScreen source={circle} />;
  const { members, closedAccounts } = circle.data;

  return (
    <Screen onRefresh={circle.refresh}>
      <Notice tone="accent" message={t('circle.managedByPatient')} />
      <OutOfDateNotice failure={circle.failure} />
      {members.length + closedAccounts.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('circle.emptyTitle')}
          body={t('circle.emptyBodyForOthers')}
        />
      )}
      <MemberGroups
        circle={circle.data}
        renderMember={(member) => (
          <Card key={member.id}>
            <MemberHeading member={member}>
              {member.canCompleteTasks ? (
                <Badge tone="success" icon="checkmark" label={t('circle.canComplete')} />
              ) : (
                <Badge tone="info" icon="eye-outline" label={t('circle.followsOnly')} />
              )}
              {member.invite && member.invite.state !== 'sent' && (
                <Badge tone="warning" icon="time-outline" label={t('circle.inviteEnded')} />
              )}
            </MemberHeading>
            {renderAction?.(member)}
          </Card>
        )}
      />
      {children}
    </Screen>
  );
}

import { CIRCLE_SIZE, type Circle, type CircleMember } from '@mendalong/shared/contracts/circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { MemberHeading } from './MemberHeading';

interface Props {
  circle: Circle;
  renderMember: (member: CircleMember) => ReactElement;
  /** The patient can still remove someone whose account is closed. */
  renderRemoval?: (member: CircleMember) => ReactElement;
}

export function MemberGroups({ circle, renderMember, renderRemoval }: Props): ReactElement {
  const { t } = useTranslation();
  const { members, closedAccounts } = circle;
  const joined = members.filter(({ invite }) => invite === null);
  const invited = members.filter(({ invite }) => invite !== null);

  return (
    <>
      {joined.length > 0 && (
        <Stack>
          <GroupLabel>
            {t('circle.joined', { joined: joined.length, size: CIRCLE_SIZE })}
          </GroupLabel>
          {joined.map(renderMember)}
        </Stack>
      )}
      {invited.length > 0 && (
        <Stack>
          <GroupLabel>{t('circle.waiting')}</GroupLabel>
          {invited.map(renderMember)}
        </Stack>
      )}
      {closedAccounts.length > 0 && (
        <Stack>
          <GroupLabel>{t('circle.accountClosed')}</GroupLabel>
          <Text variant="small" ink="secondary">
            {t('circle.accountClosedHelp')}
          </Text>
          {closedAccounts.map((member) => (
            <Card key={member.id}>
              <MemberHeading member={member} />
              {renderRemoval?.(member)}
            </Card>
          ))}
        </Stack>
      )}
    </>
  );
}

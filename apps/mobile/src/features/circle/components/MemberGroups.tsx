import { CIRCLE_SIZE, type CircleMember } from '@mendalong/shared/contracts/circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '../../../components/ui/GroupLabel';
import { Stack } from '../../../components/ui/layout';

interface Props {
  members: CircleMember[];
  renderMember: (member: CircleMember) => ReactElement;
}

export function MemberGroups({ members, renderMember }: Props): ReactElement {
  const { t } = useTranslation();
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
    </>
  );
}

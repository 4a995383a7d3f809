import type { StaffSummary } from '@mendalong/shared/contracts/staff';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '#components/ui/Avatar.tsx';
import { Badge } from '#components/ui/Badge.tsx';
import { Fill, Inline, Stack, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useProfile } from '#store/hooks.ts';
import type { Tone } from '#theme/theme.ts';

const STATUS_TONES: Record<Exclude<StaffSummary['status'], 'active'>, Tone> = {
  invited: 'info',
  deactivated: 'neutral',
  deleted: 'warning',
};

interface Props {
  member: StaffSummary;
  trailing?: ReactNode;
}

export function StaffHeading({ member, trailing }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { name, status } = member;
  const facts = [t(`account.roles.${member.role}`)];
  if (status === 'active') facts.push(t('staff.patients', { count: member.patientCount }));

  return (
    <Inline>
      <Avatar name={name} />
      <Fill>
        <Stack $gap="xxs">
          <Text variant="strong">{member.id === user.id ? t('staff.you', { name }) : name}</Text>
          <Wrap $gap="xs">
            <Text variant="small" ink="secondary">
              {facts.join(' · ')}
            </Text>
            {status !== 'active' && (
              <Badge tone={STATUS_TONES[status]} label={t(`staff.statuses.${status}`)} />
            )}
          </Wrap>
        </Stack>
      </Fill>
      {trailing}
    </Inline>
  );
}

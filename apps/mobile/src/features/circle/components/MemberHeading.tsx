import type { CircleMember } from '@mendalong/shared/contracts/circle';
import { formatAddress } from '@mendalong/shared/rules/phoneNumbers';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '#components/ui/Avatar.tsx';
import { Badge } from '#components/ui/Badge.tsx';
import { Fill, Inline, Stack, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useProfile } from '#store/hooks.ts';

interface Props {
  member: CircleMember;
  /** More badges. */
  children?: ReactNode;
}

export function MemberHeading({ member, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const { name, address, relation } = member;

  return (
    <Inline>
      <Avatar name={name} />
      <Fill>
        <Stack $gap="xxs">
          <Text variant="strong">{name}</Text>
          {address !== null && (
            <Text variant="small" ink="secondary" selectable>
              {formatAddress(address, provider.country)}
            </Text>
          )}
          <Wrap $gap="xxs">
            <Badge label={t(`circle.relations.${relation}`)} />
            {children}
          </Wrap>
        </Stack>
      </Fill>
    </Inline>
  );
}

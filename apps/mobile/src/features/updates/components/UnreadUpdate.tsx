import { answerCount } from '@mendalong/shared/rules/threads';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Chevron, LeadingIcon } from '#components/ui/Icon.tsx';
import { Fill, Inline, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { useNextUnreadUpdate } from '../readState';
import { useAuthorName } from '../useAuthorName';
import { useGist } from '../useGist';

/** It stands above the day's tasks, because it may change what the patient should do. */
export function UnreadUpdate(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const authorName = useAuthorName();
  const gistOf = useGist();
  const isCramped = useIsCramped();
  const update = useNextUnreadUpdate();
  if (!update) return null;
  const answer = update.replies.filter(({ answersId }) => answersId !== null).at(-1);

  return (
    <Touchable onPress={() => navigation.navigate('UpdateThread', { updateId: update.id })}>
      <Strip>
        <LeadingIcon name="mail-unread" ink="info" />
        <Fill>
          <Wrap $gap="xs" style={{ rowGap: 0 }}>
            <Text variant="label">
              {answer ? authorName(answer) : (update.authorName ?? t('updates.careTeam'))}
            </Text>
            <Text variant="caption" ink="info">
              {t(answerCount(update) > 0 ? 'updates.hasNewAnswer' : 'updates.isNew')}
            </Text>
          </Wrap>
          <Text variant="small" numberOfLines={isCramped ? 3 : 1}>
            {answer ? gistOf(answer) : update.body}
          </Text>
        </Fill>
        {!isCramped && <Chevron />}
      </Strip>
    </Touchable>
  );
}

const Strip = styled(Inline)`
  padding: ${({ theme }) => theme.space.xs}px ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.tones.info.tint};
`;

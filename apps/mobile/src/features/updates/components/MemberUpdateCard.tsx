import type { Update } from '@mendalong/shared/contracts/updates';
import { answerCount } from '@mendalong/shared/rules/threads';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { useUnsentEntry } from '#store/hooks.ts';
import { useWithOwnReplies } from '../ownWriting';
import { useIsUnread } from '../readState';
import { UnsentBadge } from './UnsentBadge';
import { UpdateCard } from './UpdateCard';

export function MemberUpdateCard({ update }: { update: Update }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnread = useIsUnread(update);
  const thread = useWithOwnReplies(update);
  const news = t(answerCount(update) > 0 ? 'updates.hasNewAnswer' : 'updates.isNew');
  const unsent = useUnsentEntry(...thread.replies.map(({ id }) => id));
  const unsentBadge = unsent && <UnsentBadge entry={unsent} />;
  return (
    <UpdateCard
      update={thread}
      quoted={thread.replies.at(-1)}
      badge={isUnread ? <Badge tone="info" icon="mail-unread" label={news} /> : unsentBadge}
      onPress={() => navigation.navigate('UpdateThread', { updateId: update.id })}
    />
  );
}

import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { isUnread } from '@mendalong/shared/rules/threads';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { pageAt } from '#services/api/query.ts';
import { memberUpdatesQuery } from '#services/api/updates.ts';
import { useCache, useOutbox, useSession } from '#store/hooks.ts';
import { currentSpace, type Session } from '#store/session.ts';
import { ownRecords } from '#store/useOwnRecords.ts';

/** The user's other spaces that hold an unread message, by the phone's offline copies. */
export function useUnreadElsewhere(): SpaceSummary[] {
  const others = useSession(useShallow(otherSpaces));
  const reads = useOutbox(
    useShallow(({ entries }) =>
      others.flatMap(({ enrolmentId }) => ownRecords(entries, 'update_read', enrolmentId, 0))
    )
  );
  return useCache(
    useShallow(({ copies }) =>
      others.filter(({ enrolmentId }) => {
        const { url, read } = pageAt(memberUpdatesQuery(enrolmentId), 0);
        const copy = copies[url];
        return copy && read(copy.reply)?.items.some((update) => isUnread(update, reads));
      })
    )
  );
}

/** A sentence about unread messages in other spaces, if there are any. */
export function useUnreadNews(): string | undefined {
  const { t } = useTranslation();
  const [space, ...more] = useUnreadElsewhere();
  if (!space) return undefined;
  if (more.length > 0) return t('spaces.unreadInSeveral');
  return space.role === 'patient'
    ? t('spaces.unreadOwn', { pathway: space.pathwayName })
    : t('spaces.unreadAbout', { name: space.patientName });
}

function otherSpaces(session: Session): SpaceSummary[] {
  return session.profile?.spaces.filter((space) => space !== currentSpace(session)) ?? [];
}

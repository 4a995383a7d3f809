import type { UpdateReply } from '@mendalong/shared/contracts/updates';
import { useTranslation } from 'react-i18next';
import { useProfile } from '#store/hooks.ts';

/** What to call the writer of a reply, who may be the reader or may since have been deleted. */
export function useAuthorName(): (reply: UpdateReply) => string {
  const { t } = useTranslation();
  const { user } = useProfile();

  return ({ author, answersId }) => {
    if (!author) return t(answersId === null ? 'updates.formerMember' : 'updates.careTeam');
    return author.id === user.id ? t('updates.you') : author.name;
  };
}

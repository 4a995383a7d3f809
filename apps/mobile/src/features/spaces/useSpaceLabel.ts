import type { SpaceSummary } from '@mendalong/shared/contracts/spaces';
import { useTranslation } from 'react-i18next';
import type { IconName } from '#components/ui/Icon.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useSession } from '#store/hooks.ts';
import { hasSeveralSpaces } from '#store/session.ts';

/** Says whose space this is. Null for a patient who has only one space. */
export function useSpaceLabel(
  space: SpaceSummary | undefined
): { icon: IconName; text: string } | null {
  const { t } = useTranslation();
  const format = useFormat();
  const hasOthers = useSession(hasSeveralSpaces);

  if (space?.role === 'carer') {
    return { icon: 'heart-outline', text: t('spaces.caringFor', { name: space.patientName }) };
  }
  if (!space || !hasOthers) return null;
  const episode = { pathway: space.pathwayName, date: format.date(space.startDate) };
  return { icon: 'person-outline', text: t('spaces.ownWithPathway', episode) };
}

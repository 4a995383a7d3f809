import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { useFormat } from '../../../localization/useFormat';
import { useIsInSpace, useSession } from '../../../store/hooks';
import { currentSpace, hasSeveralSpaces } from '../../../store/session';

/** Says whose space this is, to anyone who could be in doubt. */
export function SpaceBanner({ onPress }: { onPress?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isInSpace = useIsInSpace();
  const space = useSession(currentSpace);
  const hasOthers = useSession(hasSeveralSpaces);
  if (!isInSpace || !space) return null;

  if (space.role === 'carer') {
    const message = t('spaces.caringFor', { name: space.patientName });
    return <Banner tone="accent" icon="heart-outline" message={message} onPress={onPress} />;
  }
  if (!hasOthers) return null;
  const message = t('spaces.ownWithPathway', {
    pathway: space.pathwayName,
    date: format.date(space.startDate),
  });
  return <Banner tone="accent" icon="person-outline" message={message} onPress={onPress} />;
}

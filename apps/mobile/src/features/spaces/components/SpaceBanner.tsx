import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { useFormat } from '../../../localization/useFormat';
import { useIsInSpace, useSession } from '../../../store/hooks';
import { currentSpace, hasSeveralSpaces } from '../../../store/session';
import { SpaceSheet } from './SpaceSheet';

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

/** For the tabs alone: switching from a deeper screen would drop what was being typed there. */
export function SpaceSwitcher(): ReactElement {
  const hasOthers = useSession(hasSeveralSpaces);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SpaceBanner onPress={hasOthers ? () => setOpen(true) : undefined} />
      {isOpen && <SpaceSheet onClose={() => setOpen(false)} />}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useSession } from '#store/hooks.ts';
import { hasSeveralSpaces } from '#store/session.ts';
import { useUnreadNews } from '../useUnreadElsewhere';
import { SpaceBanner } from './SpaceBanner';
import { SpaceSheet } from './SpaceSheet';

/** Shown only on the tabs, because switching from a deeper screen would lose what was typed. */
export function SpaceSwitcher(): ReactElement {
  const hasOthers = useSession(hasSeveralSpaces);
  const news = useUnreadNews();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SpaceBanner news={news} onPress={hasOthers ? () => setOpen(true) : undefined} />
      {isOpen && <SpaceSheet onClose={() => setOpen(false)} />}
    </>
  );
}

import type { ComponentProps, ReactElement } from 'react';
import { Banner } from '#components/ui/Banner.tsx';
import { useIsInSpace, useSession } from '#store/hooks.ts';
import { currentSpace } from '#store/session.ts';
import { useSpaceLabel } from '../useSpaceLabel';

type Props = Pick<ComponentProps<typeof Banner>, 'news' | 'onPress'>;

/** Says whose space this is, to a carer or to someone with several spaces. */
export function SpaceBanner(props: Props): ReactElement | null {
  const isInSpace = useIsInSpace();
  const label = useSpaceLabel(useSession(currentSpace));
  if (!isInSpace || !label) return null;
  return <Banner tone="accent" icon={label.icon} message={label.text} {...props} />;
}

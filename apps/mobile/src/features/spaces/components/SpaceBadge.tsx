import type { ReactElement } from 'react';
import { Badge } from '#components/ui/Badge.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { useProfile } from '#store/hooks.ts';
import { useSpaceLabel } from '../useSpaceLabel';

/** Says whose something is, in a list that covers all of the user's spaces. */
export function SpaceBadge({ enrolmentId }: { enrolmentId: string }): ReactElement | null {
  const { spaces } = useProfile();
  const label = useSpaceLabel(spaces.find((space) => space.enrolmentId === enrolmentId));
  if (!label) return null;
  return (
    <Wrap>
      <Badge tone="accent" icon={label.icon} label={label.text} />
    </Wrap>
  );
}

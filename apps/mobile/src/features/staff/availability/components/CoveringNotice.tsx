import type { Availability } from '@mendalong/shared/contracts/availability';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import { useProfile } from '#store/hooks.ts';

export function CoveringNotice({
  availability,
}: {
  availability: Availability;
}): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useProfile();
  const covered = availability.colleagues.filter(({ coverId }) => coverId === user.id);
  if (covered.length === 0 || availability.isAway) return null;

  const names = covered.map(({ name }) => name).join(', ');
  const words = availability.outOfHours ? 'coveringInHours' : 'coveringFor';
  return <Notice tone="info" message={t(`availability.${words}`, { names })} />;
}

import type { Availability } from '@mendalong/shared/contracts/availability';
import type { TFunction } from 'i18next';

export function whereAlertsGo({ isAway, coverId, colleagues }: Availability, t: TFunction): string {
  if (!isAway) return t('availability.toYou');
  const cover = colleagues.find(({ id }) => id === coverId);
  if (!cover) return t('availability.toAdmins');
  return t(cover.isAway ? 'availability.coverIsAway' : 'availability.toCover', {
    name: cover.name,
  });
}

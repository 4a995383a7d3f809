import type { Availability, NightDuty } from '@mendalong/shared/contracts/availability';
import type { TFunction } from 'i18next';

export function whereAlertsGo(availability: Availability, t: TFunction): string {
  const { isAway, coverId, colleagues, outOfHours } = availability;
  if (outOfHours) return whereByHours(availability, outOfHours, t);
  if (!isAway) return t('availability.toYou');
  const cover = colleagues.find(({ id }) => id === coverId);
  if (!cover) return t('availability.toAdmins');
  return t(cover.isAway ? 'availability.coverIsAway' : 'availability.toCover', {
    name: cover.name,
  });
}

function whereByHours(availability: Availability, night: NightDuty, t: TFunction): string {
  const inHours = whoInHours(availability, t);
  const outOfHours = whoOutOfHours(availability, night, t);
  if (inHours === outOfHours) return t('availability.dayAndNight', { who: inHours });
  const where = t('availability.byHours', { inHours, outOfHours });
  return `${where} ${t(night.isNow ? 'availability.closedNow' : 'availability.openNow')}`;
}

function whoInHours({ isAway, coverId, colleagues }: Availability, t: TFunction): string {
  if (!isAway) return t('availability.you');
  const cover = colleagues.find(({ id }) => id === coverId);
  return cover && !cover.isAway ? cover.name : t('availability.theAdmins');
}

function whoOutOfHours({ colleagues }: Availability, { onDuty }: NightDuty, t: TFunction): string {
  if (!onDuty) return t('availability.theAdmins');
  return colleagues.some(({ id }) => id === onDuty.id) ? onDuty.name : t('availability.you');
}

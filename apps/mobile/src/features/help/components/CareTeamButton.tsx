import type { CareTeamPhones } from '@mendalong/shared/rules/careTeamLine';
import type { ComponentProps, ReactElement } from 'react';
import { useCareTeamLine } from '#hooks/useCareTeamLine.ts';
import { CallButton } from './CallButton';

interface Props extends Omit<ComponentProps<typeof CallButton>, 'phone' | 'phoneAtTap'> {
  phones: CareTeamPhones;
}

/** Dials the care team's usual number or, out of hours, the number for other times. */
export function CareTeamButton({ phones, ...button }: Props): ReactElement {
  const { phone, phoneAtTap } = useCareTeamLine(phones);
  return <CallButton {...button} phone={phone} phoneAtTap={phoneAtTap} />;
}

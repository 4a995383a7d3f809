import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from './CallButton';

type Props = Pick<ComponentProps<typeof CallButton>, 'phone' | 'variant' | 'small'>;

/** Offers the emergency number when only the patient can judge whether it is an emergency. */
export function EmergencyButton(props: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('help.callEmergency', { number: props.phone });
  return <CallButton {...props} tone="error" label={label} />;
}

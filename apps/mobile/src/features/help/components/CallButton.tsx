import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { useSession, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

interface Props extends Partial<
  Pick<ComponentProps<typeof ActionButton>, 'label' | 'spokenLabel' | 'tone' | 'variant' | 'small'>
> {
  phone: string;
  /** For a number that may have changed since it was shown. */
  phoneAtTap?: () => string;
  /** Once the phone's dialler has taken the number. */
  onDialled?: () => void;
}

export function CallButton({ phone, phoneAtTap, label, onDialled, ...look }: Props): ReactElement {
  const { t } = useTranslation();
  const { system } = useStores().device;
  const country = useSession(({ profile }) => profile?.provider.country);
  const number = formatPhone(phone, country);
  const call = useAction(() => system.openUrl(`tel:${phoneAtTap?.() ?? phone}`).then(onDialled));

  return (
    <ActionButton
      {...look}
      icon="call"
      label={label ?? t('help.call', { number })}
      action={{ run: call.run, failure: call.failure && t('help.cannotCall', { number }) }}
    />
  );
}

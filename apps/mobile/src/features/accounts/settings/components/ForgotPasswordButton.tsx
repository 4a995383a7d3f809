import { formatAddress } from '@mendalong/shared/rules/phoneNumbers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Choice } from '#components/ui/Choice.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { requestResetCode } from '#services/api/auth.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

interface Props {
  onCodeSent: (address: string) => void;
}

/** Sends a reset code to one of the signed-in user's own addresses. */
export function ForgotPasswordButton({ onCodeSent }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { api } = useStores();
  const { user, provider, offersSms } = useProfile();
  const addresses = [user.email, offersSms ? user.phone : null].filter(
    (address) => address !== null
  );
  const [chosen, setChosen] = useState(addresses[0] ?? '');
  const [isOpen, setOpen] = useState(false);

  const send = useAction(async () => {
    await requestResetCode(api, { identifier: chosen });
    onCodeSent(chosen);
  });

  if (addresses.length === 0) return null;
  return (
    <>
      <Button variant="plain" label={t('signIn.reset.open')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('signIn.reset.title')} onClose={() => setOpen(false)}>
          <Text ink="secondary">{t('signIn.reset.help')}</Text>
          <Stack role="radiogroup">
            {addresses.map((address) => (
              <Choice
                key={address}
                role="radio"
                label={formatAddress(address, provider.country)}
                isChosen={address === chosen}
                onPress={() => setChosen(address)}
              />
            ))}
          </Stack>
          <ActionButton label={t('signIn.sendCode')} action={send} />
        </Sheet>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { useAction } from '#store/useAction.ts';

interface Props {
  onResend: () => Promise<void>;
  changeLabel: string;
  onChange: () => void;
}

export function NoCodeHelp({ onResend, changeLabel, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const resend = useAction(async () => {
    await onResend();
    showToast(t('signIn.codeResent'));
  });

  return (
    <Stack $gap="xs">
      <Text variant="small" ink="secondary" centered>
        {t('signIn.noCode')}
      </Text>
      <ActionButton variant="tinted" label={t('signIn.resendCode')} action={resend} />
      <Button variant="plain" label={changeLabel} onPress={onChange} />
    </Stack>
  );
}

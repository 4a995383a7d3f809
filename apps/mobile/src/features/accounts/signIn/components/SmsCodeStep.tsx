import { zodResolver } from '@hookform/resolvers/zod';
import { verifyCodeRequestSchema } from '@mendalong/shared/contracts/codes';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { verifySmsCode } from '#services/api/auth.ts';
import { useSignIn } from '../useSignIn';

export function SmsCodeStep({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(verifyCodeRequestSchema),
    defaultValues: { phone, code: '' },
  });
  const { submit, questionSheet } = useSignIn(form, verifySmsCode);

  return (
    <>
      <Stack $gap="xxs">
        <Text variant="heading">{t('signIn.codeHeading')}</Text>
        <Text ink="secondary">{t('signIn.sms.sent', { phone })}</Text>
      </Stack>
      <FormText
        control={form.control}
        name="code"
        label={t('signIn.sms.code')}
        autoComplete="one-time-code"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
      <ActionButton label={t('signIn.submit')} action={submit} />
      {questionSheet}
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { resetPasswordRequestSchema } from '@mendalong/shared/contracts/codes';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { resetPassword } from '#services/api/auth.ts';
import { useSignIn } from '../useSignIn';
import { NewPasswordField } from './NewPasswordField';

interface Props {
  identifier: string;
  /** Given for a signed-in user, so that they are not asked to choose their provider. */
  providerId?: string;
  /** Says where the code went. */
  intro: string;
  submitLabel: string;
  onSaved?: () => void;
}

export function NewPasswordStep({
  identifier,
  providerId,
  intro,
  submitLabel,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(resetPasswordRequestSchema),
    defaultValues: { identifier, code: '', password: '' },
  });
  const { submit, questionSheet } = useSignIn(
    form,
    (api, request) => resetPassword(api, { providerId, ...request }),
    onSaved
  );

  return (
    <>
      <Stack $gap="xxs">
        <Text variant="heading">{t('signIn.codeHeading')}</Text>
        <Text ink="secondary">{intro}</Text>
      </Stack>
      <FormText
        control={form.control}
        name="code"
        label={t('signIn.reset.code')}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        onSubmitEditing={() => submit.run()}
      />
      <Text variant="small" ink="secondary">
        {t('signIn.reset.signsOthersOut')}
      </Text>
      <ActionButton label={submitLabel} action={submit} />
      {questionSheet}
    </>
  );
}

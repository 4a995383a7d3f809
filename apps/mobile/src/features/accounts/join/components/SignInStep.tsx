import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useSession } from '#store/hooks.ts';

export function SignInStep(): ReactElement {
  const { t } = useTranslation();
  const signInToAccept = useSession((session) => session.signInToAccept);
  return (
    <Card $gap="md">
      <Text variant="subheading">{t('join.hasAccountHeading')}</Text>
      <Text ink="secondary">{t('join.hasAccountBody')}</Text>
      <Button label={t('join.signInToAccept')} onPress={signInToAccept} />
      <Text variant="small" ink="secondary">
        {t('join.sharedAddress')}
      </Text>
    </Card>
  );
}

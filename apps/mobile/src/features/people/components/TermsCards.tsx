import type { TermsWording } from '@mendalong/shared/contracts/consent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';

export function TermsCards({ wording }: { wording: TermsWording }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack>
      <Card>
        <Text variant="subheading">{t('consent.terms')}</Text>
        <Text ink="secondary">{wording.terms}</Text>
      </Card>
      <Card>
        <Text variant="subheading">{t('consent.dataUse')}</Text>
        <Text ink="secondary">{wording.dataUseNotice}</Text>
      </Card>
    </Stack>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useProfile } from '#store/hooks.ts';
import { CallButton } from './CallButton';

/** Put it first, so that large text never pushes the number out of sight. */
export function EmergencyCard(): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  return (
    <Card>
      <Row
        icon="medkit-outline"
        tone="error"
        title={t('help.emergency')}
        caption={t('help.emergencyBody')}
      />
      <CallButton tone="error" phone={provider.emergencyPhone} />
    </Card>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { HelpSheet } from './HelpSheet';

export function GetHelpCard(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  return (
    <Card>
      <Row
        icon="call-outline"
        tone="error"
        title={t('help.title')}
        caption={t('help.summary')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <HelpSheet onClose={() => setOpen(false)} />}
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { SheetRow } from '#components/ui/SheetRow.tsx';
import { HelpSheet } from './HelpSheet';

export function GetHelpCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <SheetRow
        icon="call-outline"
        tone="error"
        title={t('help.title')}
        caption={t('help.summary')}
        sheet={(close) => (
          <HelpSheet
            onClose={close}
            onSomethingWrong={() => navigation.navigate('SomethingWrong')}
          />
        )}
      />
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { HelpSheet } from './HelpSheet';

/** After a death it urges nothing on the family, yet a patient marked by mistake still has a number. */
export function QuietHelpButton(): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <Button
      variant="plain"
      label={t('help.title')}
      onPress={() => openSheet((close) => <HelpSheet onClose={close} />)}
    />
  );
}

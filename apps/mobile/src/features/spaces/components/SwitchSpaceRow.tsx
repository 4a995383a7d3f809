import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetRow } from '#components/ui/SheetRow.tsx';
import { useUnreadNews } from '../useUnreadElsewhere';
import { SpaceSheet } from './SpaceSheet';

export function SwitchSpaceRow(): ReactElement {
  const { t } = useTranslation();
  const news = useUnreadNews();
  return (
    <SheetRow
      icon="swap-horizontal-outline"
      title={t('spaces.switch')}
      caption={news}
      sheet={(close) => <SpaceSheet onClose={close} />}
    />
  );
}

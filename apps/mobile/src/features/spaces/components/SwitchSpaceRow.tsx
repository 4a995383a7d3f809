import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { useUnreadNews } from '../useUnreadElsewhere';
import { SpaceSheet } from './SpaceSheet';

export function SwitchSpaceRow(): ReactElement {
  const { t } = useTranslation();
  const news = useUnreadNews();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="swap-horizontal-outline"
        title={t('spaces.switch')}
        caption={news}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SpaceSheet onClose={() => setOpen(false)} />}
    </>
  );
}

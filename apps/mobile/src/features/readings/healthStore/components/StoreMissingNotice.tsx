import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';
import type { Availability } from '#services/healthStore/healthStore.ts';
import { useHealthStoreName } from '../useHealthImport';
import { ByHandButton, SettingsButton } from './helpButtons';

interface Props {
  availability: Exclude<Availability, 'available'>;
}

export function StoreMissingNotice({ availability }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useHealthStoreName();
  return (
    <Notice tone="info" message={t(`healthStore.${availability}`, { store })}>
      {availability === 'needsUpdate' && <SettingsButton label={t('healthStore.update')} />}
      <ByHandButton />
    </Notice>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { pathwaysQuery } from '#services/api/pathways.ts';
import { useServerData } from '#store/useServerData.ts';

/** Shows a new clinic's administrator where to begin: nobody can be enrolled without a pathway. */
export function SetupNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pathways = useServerData(pathwaysQuery());
  if (pathways.data?.length !== 0) return null;

  return (
    <Notice tone="info" message={t('clinic.setupNotice')}>
      <Button
        small
        label={t('clinic.setUp')}
        onPress={() => navigation.navigate('StaffTabs', { screen: 'Clinic' })}
      />
    </Notice>
  );
}

import type { DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { dashboardQuery } from '#services/api/dashboard.ts';
import { useServerData } from '#store/useServerData.ts';

/** A long outage must not push the patients with alerts out of sight. */
const SHOWN_AT_A_TIME = 2;

export function UnreachedNotice({ scope }: Pick<DashboardFilter, 'scope'>): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patients = useServerData(dashboardQuery({ scope, tile: 'unreached' })).data?.items ?? [];
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);

  if (patients.length === 0) return null;
  return (
    <Notice tone="warning" message={t('dashboard.unreached')}>
      <RowGroup>
        {patients.slice(0, shown).map(({ enrolmentId, name }) => (
          <Row
            key={enrolmentId}
            icon="call-outline"
            title={name}
            onPress={() => navigation.navigate('PatientDetail', { enrolmentId })}
          />
        ))}
        {patients.length > shown && (
          <Button
            small
            variant="plain"
            label={t('dashboard.moreUnreached')}
            onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
          />
        )}
      </RowGroup>
    </Notice>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Pending } from '#components/ui/Pending.tsx';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { tailoredPatientsQuery } from '#services/api/tailoredPlan.ts';
import { useServerData } from '#store/useServerData.ts';

/** The patients who have a change of their own on a task that the draft alters or removes. */
export function TailoredPatients({ pathwayId }: { pathwayId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useServerData(tailoredPatientsQuery(pathwayId));
  if (!source.data) return <Pending source={source} title={t('patientPlan.publish.unchecked')} />;
  const { total, patients } = source.data;
  if (total === 0) return null;

  return (
    <Stack $gap="xs">
      <Notice tone="warning" message={t('patientPlan.publish.warning', { count: total })} />
      <RowGroup>
        {patients.map(({ enrolmentId, name, tasks }) => (
          <Row
            key={enrolmentId}
            title={name}
            caption={tasks
              .map(({ title, effect }) => t(`patientPlan.publish.${effect}`, { title }))
              .join('\n')}
            onPress={() => navigation.navigate('PatientPlan', { enrolmentId })}
          />
        ))}
      </RowGroup>
      {total > patients.length && (
        <Text ink="secondary">
          {t('patientPlan.publish.more', { number: total - patients.length })}
        </Text>
      )}
    </Stack>
  );
}

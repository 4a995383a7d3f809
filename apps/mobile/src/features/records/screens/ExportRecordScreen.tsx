import { isOnStaff } from '@mendalong/shared/rules/roles';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useOutbox, useProfile } from '#store/hooks.ts';
import { isUnsent } from '#store/outboxEntry.ts';
import { ExportCard } from '../components/ExportCard';

export type ExportRecordParams = { enrolmentId: string; patientName: string; pathwayName: string };

export function ExportRecordScreen({ route }: StaticScreenProps<ExportRecordParams>): ReactElement {
  const { enrolmentId, patientName, pathwayName } = route.params;
  const { t } = useTranslation();
  const { user } = useProfile();
  const hasUnsent = useOutbox(({ entries }) =>
    entries.some((entry) => entry.record.enrolmentId === enrolmentId && isUnsent(entry))
  );

  return (
    <Screen>
      <Stack $gap="xxs">
        <Text variant="heading">{patientName}</Text>
        <Text ink="secondary">{pathwayName}</Text>
      </Stack>
      {hasUnsent && <Notice tone="warning" message={t('records.unsent')} />}
      <ExportCard enrolmentId={enrolmentId} patientName={patientName} kind="summary" />
      <ExportCard enrolmentId={enrolmentId} patientName={patientName} kind="fhir" />
      <Notice
        tone="neutral"
        message={t(isOnStaff(user.role) ? 'records.staffCaution' : 'records.patientCaution')}
      />
    </Screen>
  );
}

import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Fact } from '#components/ui/Fact.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { AddressFacts } from '#features/people/components/AddressFacts.tsx';
import { useFormat } from '#localization/useFormat.ts';

/** Details that are rarely needed, and so are shown below the alerts. */
export function PatientFacts({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack $gap="xs">
      <GroupLabel>{t('patient.details')}</GroupLabel>
      <Card>
        <Fact label={t('patient.startDate')} value={format.date(patient.startDate)} />
        {patient.startTime !== null && (
          <Fact label={t('ownPlan.procedureTime')} value={format.clockTime(patient.startTime)} />
        )}
        <Fact label={t('patient.assignedTo')} value={patient.assignedStaffName} />
        <AddressFacts person={patient} />
      </Card>
    </Stack>
  );
}

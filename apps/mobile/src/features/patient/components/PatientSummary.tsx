import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { Fact } from '../../../components/ui/Fact';
import { Fill, Inline, Stack } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../localization/useFormat';
import { CallButton } from '../../help/components/CallButton';
import { PlanNotices } from './PlanNotices';
import { UntoldNotice } from './UntoldNotice';

export function PatientSummary({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card>
      <Inline $gap="md">
        <Avatar name={patient.name} size={56} />
        <Fill>
          <Text variant="heading">{patient.name}</Text>
          <Text variant="small" ink="secondary">
            {t('patient.born', { date: format.date(patient.dateOfBirth) })}
          </Text>
          {patient.email !== null && (
            <Text variant="small" ink="secondary">
              {patient.email}
            </Text>
          )}
        </Fill>
      </Inline>
      <Stack $gap="xs">
        {patient.recordNumber !== null && (
          <Fact label={t('patient.recordNumber')} value={patient.recordNumber} />
        )}
        <Fact label={t('patient.pathway')} value={patient.pathwayName} />
        <Fact
          label={t('patient.stage')}
          value={`${patient.stage.name} · ${format.stageDay(patient.stageDay)}`}
        />
        <Fact label={t('patient.startDate')} value={format.date(patient.startDate)} />
        <Fact label={t('patient.adherence')} value={format.percent(patient.adherencePct)} />
        <Fact label={t('patient.assignedTo')} value={patient.assignedStaffName} />
      </Stack>
      <PlanNotices patient={patient} />
      <UntoldNotice patient={patient} />
      {patient.phone !== null && <CallButton small variant="tinted" phone={patient.phone} />}
    </Card>
  );
}

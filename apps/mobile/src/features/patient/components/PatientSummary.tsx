import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { Fact } from '../../../components/ui/Fact';
import { Fill, Inline, Stack } from '../../../components/ui/layout';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../localization/useFormat';
import { CallButton } from '../../help/components/CallButton';

export function PatientSummary({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const passedOver = patient.passedOverTasks.map((task) => task.title).join(', ');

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
        <Fact label={t('patient.pathway')} value={patient.pathwayName} />
        <Fact
          label={t('patient.stage')}
          value={`${patient.stage.name} · ${format.stageDay(patient.stageDay)}`}
        />
        <Fact label={t('patient.startDate')} value={format.date(patient.startDate)} />
        <Fact label={t('patient.adherence')} value={format.percent(patient.adherencePct)} />
        <Fact label={t('patient.assignedTo')} value={patient.assignedStaffName} />
      </Stack>
      {patient.hasHoldRunOut && <Notice tone="warning" message={t('patient.holdRunOut')} />}
      {patient.isHeld && !patient.hasHoldRunOut && (
        <Notice tone="info" message={t('patient.held')} />
      )}
      {passedOver !== '' && (
        <Notice tone="warning" message={t('patient.passedOver', { titles: passedOver })} />
      )}
      {patient.phone !== null && <CallButton small variant="tinted" phone={patient.phone} />}
    </Card>
  );
}

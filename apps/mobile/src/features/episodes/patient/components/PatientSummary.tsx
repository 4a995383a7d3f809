import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '#components/ui/Avatar.tsx';
import { ButtonRow } from '#components/ui/ButtonRow.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Fact } from '#components/ui/Fact.tsx';
import { Fill, Inline, Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { SendUpdateButton } from '#features/updates/components/SendUpdateButton.tsx';
import { CallAndNoteButton } from '#features/worklist/contactNotes/components/CallAndNoteButton.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { PlanNotices } from './PlanNotices';
import { UntoldNotice } from './UntoldNotice';

export function PatientSummary({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card>
      <Inline>
        <Avatar name={patient.name} />
        <Fill>
          <Text variant="heading">{patient.name}</Text>
          <Text variant="small" ink="secondary">
            {t('patient.born', { date: format.date(patient.dateOfBirth) })}
          </Text>
          {patient.recordNumber !== null && (
            <Text variant="small" ink="secondary">
              {patient.recordNumber}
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
        <Fact label={t('patient.adherence')} value={format.percent(patient.adherencePct)} />
      </Stack>
      <PlanNotices patient={patient} />
      <UntoldNotice patient={patient} />
      <Fact label={t('languages.ofPatient')} value={t(`enrol.languages.${patient.language}`)} />
      <ButtonRow>
        {patient.phone !== null && (
          <CallAndNoteButton enrolmentId={patient.enrolmentId} phone={patient.phone} />
        )}
        {patient.status === 'active' && patient.purgeAt === null && (
          <SendUpdateButton enrolmentId={patient.enrolmentId} />
        )}
      </ButtonRow>
    </Card>
  );
}

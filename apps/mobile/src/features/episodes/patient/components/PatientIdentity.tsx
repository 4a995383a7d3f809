import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Grow, Spread, Stack, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { SendUpdateButton } from '#features/updates/components/SendUpdateButton.tsx';
import { CallAndNoteButton } from '#features/worklist/contactNotes/components/CallAndNoteButton.tsx';
import { useFormat } from '#localization/useFormat.ts';

export function PatientIdentity({ patient }: { patient: PatientDetail }): ReactElement {
  const { enrolmentId, phone } = patient;
  const { t } = useTranslation();
  const format = useFormat();
  const born = t('patient.born', { date: format.date(patient.dateOfBirth) });
  const language = t(`enrol.languages.${patient.language}`);

  return (
    <Stack $gap="xs">
      <View>
        <Spread style={{ rowGap: 0 }} $gap="xs">
          <Text variant="strong" role="heading">
            {patient.name}
          </Text>
          <Text variant="small" ink="secondary">
            {[born, patient.recordNumber].filter(Boolean).join(' · ')}
          </Text>
        </Spread>
        <Text variant="small" ink="secondary">
          {`${patient.pathwayName} · ${patient.stage.name} · ${format.stageDay(patient.stageDay)}`}
        </Text>
      </View>
      <Wrap $gap="xs">
        {phone !== null && !patient.hasDied && (
          <CallAndNoteButton enrolmentId={enrolmentId} phone={phone} />
        )}
        <Grow accessible role="group" aria-label={`${t('languages.ofPatient')}: ${language}`}>
          <Text variant="label">{language}</Text>
        </Grow>
        {patient.status === 'active' && patient.purgeAt === null && (
          <Grow>
            <SendUpdateButton enrolmentId={enrolmentId} />
          </Grow>
        )}
      </Wrap>
    </Stack>
  );
}

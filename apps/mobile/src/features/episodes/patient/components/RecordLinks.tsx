import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { EducationItem } from '@mendalong/shared/contracts/library';
import { countUnderstood } from '@mendalong/shared/rules/library';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Fact } from '#components/ui/Fact.tsx';
import { LeadingIcon, type IconName } from '#components/ui/Icon.tsx';
import { Inline, Stack, Wrap } from '#components/ui/layout.ts';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { useFormat } from '#localization/useFormat.ts';
import { DetailsSheet } from './DetailsSheet';

const PARTS = [
  { screen: 'PatientProgress', icon: 'stats-chart-outline', label: 'progress.charts' },
  { screen: 'PatientReadings', icon: 'pulse-outline', label: 'entry.readings' },
  { screen: 'PatientAnswers', icon: 'clipboard-outline', label: 'patient.answers' },
  { screen: 'PatientTasks', icon: 'checkbox-outline', label: 'patient.tasks' },
  { screen: 'PatientPlan', icon: 'create-outline', label: 'patientPlan.title' },
  { screen: 'PatientEducation', icon: 'book-outline', label: 'education.title' },
  { screen: 'PatientUpdates', icon: 'chatbubbles-outline', label: 'updates.title' },
  { screen: 'PatientPhotos', icon: 'images-outline', label: 'patientPhotos.title' },
  { screen: 'AlertHistory', icon: 'notifications-outline', label: 'alerts.history' },
  { screen: 'PatientThresholds', icon: 'options-outline', label: 'thresholds.title' },
  { screen: 'ContactNotes', icon: 'reader-outline', label: 'contactNotes.title' },
  { screen: 'PatientCircle', icon: 'people-outline', label: 'circle.title' },
] as const;

interface Props {
  patient: PatientDetail;
  education: EducationItem[];
}

export function RecordLinks({ patient, education }: Props): ReactElement {
  const { enrolmentId, name: patientName, pathwayName } = patient;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [showsDetails, setShowsDetails] = useState(false);
  return (
    <RowGroup label={t('patient.record')}>
      <Stack $gap="xxs">
        <Fact label={t('patient.adherence')} value={format.percent(patient.adherencePct)} />
        {education.length > 0 && (
          <Fact
            label={t('education.title')}
            value={t('education.understoodOf', countUnderstood(education))}
          />
        )}
        <Fact label={t('patient.assignedTo')} value={patient.assignedStaffName} />
      </Stack>
      <Wrap style={{ gap: 0 }}>
        {PARTS.map(({ screen, icon, label }) => (
          <Link
            key={screen}
            icon={icon}
            label={t(label)}
            onPress={() => navigation.navigate(screen, { enrolmentId })}
          />
        ))}
        <Link
          icon="id-card-outline"
          label={t('patient.details')}
          onPress={() => setShowsDetails(true)}
        />
        <Link
          icon="share-outline"
          label={t('records.title')}
          onPress={() =>
            navigation.navigate('ExportRecord', { enrolmentId, patientName, pathwayName })
          }
        />
        {showsDetails && <DetailsSheet patient={patient} onClose={() => setShowsDetails(false)} />}
      </Wrap>
    </RowGroup>
  );
}

interface LinkProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Link({ icon, label, onPress }: LinkProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Touchable style={{ width: isCramped ? '100%' : '50%' }} onPress={onPress}>
      <LinkLine $gap="xs">
        <LeadingIcon name={icon} ink="accent" size={20} />
        <Text variant="label" ink="accent">
          {label}
        </Text>
      </LinkLine>
    </Touchable>
  );
}

const LinkLine = styled(Inline)`
  min-height: ${({ theme }) => theme.size.target}px;
  padding: ${({ theme }) => theme.space.xxs}px;
  padding-left: 0;
`;

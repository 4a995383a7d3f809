import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { EducationLink } from '#features/library/education/components/EducationLink.tsx';

export function RecordLinks({ patient }: { patient: PatientDetail }): ReactElement {
  const { enrolmentId, name: patientName, pathwayName } = patient;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup label={t('patient.record')}>
      <Row
        icon="create-outline"
        title={t('patientPlan.title')}
        onPress={() => navigation.navigate('PatientPlan', { enrolmentId })}
      />
      <Row
        icon="stats-chart-outline"
        title={t('progress.charts')}
        onPress={() => navigation.navigate('PatientProgress', { enrolmentId })}
      />
      <Row
        icon="pulse-outline"
        title={t('entry.readings')}
        onPress={() => navigation.navigate('PatientReadings', { enrolmentId })}
      />
      <EducationLink enrolmentId={enrolmentId} />
      <Row
        icon="checkbox-outline"
        title={t('patient.tasks')}
        onPress={() => navigation.navigate('PatientTasks', { enrolmentId })}
      />
      <Row
        icon="clipboard-outline"
        title={t('patient.answers')}
        onPress={() => navigation.navigate('PatientAnswers', { enrolmentId })}
      />
      <Row
        icon="chatbubbles-outline"
        title={t('updates.title')}
        onPress={() => navigation.navigate('PatientUpdates', { enrolmentId })}
      />
      <Row
        icon="images-outline"
        title={t('patientPhotos.title')}
        onPress={() => navigation.navigate('PatientPhotos', { enrolmentId })}
      />
      <Row
        icon="notifications-outline"
        title={t('alerts.history')}
        onPress={() => navigation.navigate('AlertHistory', { enrolmentId })}
      />
      <Row
        icon="options-outline"
        title={t('thresholds.title')}
        onPress={() => navigation.navigate('PatientThresholds', { enrolmentId })}
      />
      <Row
        icon="people-outline"
        title={t('circle.title')}
        onPress={() => navigation.navigate('PatientCircle', { enrolmentId })}
      />
      <Row
        icon="share-outline"
        title={t('records.title')}
        onPress={() =>
          navigation.navigate('ExportRecord', { enrolmentId, patientName, pathwayName })
        }
      />
    </RowGroup>
  );
}

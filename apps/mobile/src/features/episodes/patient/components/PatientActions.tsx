import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { SheetRow } from '#components/ui/SheetRow.tsx';
import { DischargeReasonSheet } from './DischargeReasonSheet';
import { DischargeSheet } from './DischargeSheet';
import { MoveStageSheet } from './MoveStageSheet';
import { PauseSheet } from './PauseSheet';
import { ReadmissionSheet } from './ReadmissionSheet';
import { ReassignSheet } from './ReassignSheet';
import { ResumeSheet } from './ResumeSheet';

export function PatientActions({ patient }: { patient: PatientDetail }): ReactElement {
  const { enrolmentId } = patient;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActive = patient.status === 'active';
  const isEnrolled = patient.status !== 'discharged';

  return (
    <RowGroup label={t('patient.actions')}>
      {isActive && (
        <SheetRow
          icon="git-branch-outline"
          title={t('planChange.moveStage')}
          sheet={(close) => <MoveStageSheet patient={patient} onClose={close} />}
        />
      )}
      {isEnrolled && (
        <Row
          icon="calendar-outline"
          title={t('planChange.changeStartDate')}
          onPress={() => navigation.navigate('StartDate', { enrolmentId })}
        />
      )}
      <SheetRow
        icon="bed-outline"
        title={t('discharge.readmission.record')}
        sheet={(close) => <ReadmissionSheet patient={patient} onClose={close} />}
      />
      {isActive && !patient.isPaused && (
        <SheetRow
          icon="pause-outline"
          title={t('planChange.pause')}
          sheet={(close) => <PauseSheet patient={patient} onClose={close} />}
        />
      )}
      {patient.isPaused && (
        <SheetRow
          icon="play-outline"
          title={t('planChange.resume')}
          sheet={(close) => <ResumeSheet patient={patient} onClose={close} />}
        />
      )}
      {isEnrolled && (
        <SheetRow
          icon="swap-horizontal-outline"
          title={t('patient.reassign')}
          sheet={(close) => <ReassignSheet patient={patient} onClose={close} />}
        />
      )}
      <Row
        icon="create-outline"
        title={t('patient.correctDetails')}
        onPress={() => navigation.navigate('CorrectDetails', { enrolmentId })}
      />
      {patient.status !== 'invited' && !patient.hasDied && (
        <Row
          icon="add-circle-outline"
          title={t('enrol.again')}
          onPress={() => navigation.navigate('EnrolPatient', { earlierEnrolmentId: enrolmentId })}
        />
      )}
      {isEnrolled && (
        <SheetRow
          icon="exit-outline"
          tone="error"
          title={t('discharge.action')}
          sheet={(close) => <DischargeSheet patient={patient} onClose={close} />}
        />
      )}
      {!isEnrolled && (
        <SheetRow
          icon="exit-outline"
          title={t('discharge.changeReason')}
          sheet={(close) => <DischargeReasonSheet patient={patient} onClose={close} />}
        />
      )}
    </RowGroup>
  );
}

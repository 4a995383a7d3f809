import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { patientDetailQuery } from '#services/api/enrolments.ts';
import { useKeptData } from '#store/useServerData.ts';
import { DischargeReasonSheet } from './DischargeReasonSheet';
import { DischargeSheet } from './DischargeSheet';
import { MoveStageSheet } from './MoveStageSheet';
import { PauseSheet } from './PauseSheet';
import { ReadmissionSheet } from './ReadmissionSheet';
import { ReassignSheet } from './ReassignSheet';
import { ResumeSheet } from './ResumeSheet';

const SHEETS = {
  moveStage: MoveStageSheet,
  readmission: ReadmissionSheet,
  pause: PauseSheet,
  resume: ResumeSheet,
  reassign: ReassignSheet,
  discharge: DischargeSheet,
  dischargeReason: DischargeReasonSheet,
};

interface Props {
  enrolmentId: string;
  onClose: () => void;
}

/** The rare actions. The chosen one's sheet takes this one's place, and so waits its turn in the queue. */
export function ActionsSheet({ enrolmentId, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patient = useKeptData(patientDetailQuery(enrolmentId)).data;
  const [chosen, choose] = useState<keyof typeof SHEETS>();

  if (!patient) return null;
  if (chosen) {
    const ChosenSheet = SHEETS[chosen];
    return <ChosenSheet patient={patient} onClose={onClose} />;
  }

  function openScreen(name: 'StartDate' | 'CorrectDetails'): void {
    onClose();
    navigation.navigate(name, { enrolmentId });
  }

  function enrolAgain(): void {
    onClose();
    navigation.navigate('EnrolPatient', { earlierEnrolmentId: enrolmentId });
  }

  const isActive = patient.status === 'active';
  const isEnrolled = patient.status !== 'discharged';
  return (
    <Sheet title={t('patient.actions')} onClose={onClose}>
      {isActive && (
        <Row
          icon="git-branch-outline"
          title={t('planChange.moveStage')}
          onPress={() => choose('moveStage')}
        />
      )}
      {isEnrolled && (
        <Row
          icon="calendar-outline"
          title={t('planChange.changeStartDate')}
          onPress={() => openScreen('StartDate')}
        />
      )}
      {isActive && !patient.isPaused && (
        <Row icon="pause-outline" title={t('planChange.pause')} onPress={() => choose('pause')} />
      )}
      {patient.isPaused && (
        <Row icon="play-outline" title={t('planChange.resume')} onPress={() => choose('resume')} />
      )}
      <Row
        icon="bed-outline"
        title={t('discharge.readmission.record')}
        onPress={() => choose('readmission')}
      />
      {isEnrolled && (
        <Row
          icon="swap-horizontal-outline"
          title={t('patient.reassign')}
          onPress={() => choose('reassign')}
        />
      )}
      <Row
        icon="create-outline"
        title={t('patient.correctDetails')}
        onPress={() => openScreen('CorrectDetails')}
      />
      {patient.status !== 'invited' && !patient.hasDied && (
        <Row icon="add-circle-outline" title={t('enrol.again')} onPress={enrolAgain} />
      )}
      {isEnrolled ? (
        <Row
          icon="exit-outline"
          tone="error"
          title={t('discharge.action')}
          onPress={() => choose('discharge')}
        />
      ) : (
        <Row
          icon="exit-outline"
          title={t('discharge.changeReason')}
          onPress={() => choose('dischargeReason')}
        />
      )}
    </Sheet>
  );
}

import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui/Row';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SendUpdateRow } from '../../updates/components/SendUpdateRow';
import { MoveStageSheet } from './MoveStageSheet';

export function PatientActions({ patient }: { patient: PatientDetail }): ReactElement {
  const { t } = useTranslation();
  const [isMoving, setMoving] = useState(false);
  return (
    <>
      <RowGroup label={t('patient.actions')}>
        <SendUpdateRow enrolmentId={patient.enrolmentId} />
        <Row
          icon="git-branch-outline"
          title={t('patient.moveStage')}
          onPress={() => setMoving(true)}
        />
      </RowGroup>
      {isMoving && <MoveStageSheet patient={patient} onClose={() => setMoving(false)} />}
    </>
  );
}

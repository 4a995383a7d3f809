import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';

export interface ActionSheetProps {
  patient: PatientDetail;
  onClose: () => void;
}

import { patientDetailQuery } from '../../services/api/enrolments';
import { useKeptData } from '../../store/useServerData';

/** Whether to offer staff a way to write to this patient. The server enforces the same. */
export function useCanWriteTo(enrolmentId: string): boolean {
  return useKeptData(patientDetailQuery(enrolmentId)).data?.status !== 'discharged';
}

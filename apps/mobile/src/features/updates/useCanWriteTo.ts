import { patientDetailQuery } from '#services/api/enrolments.ts';
import { useKeptData } from '#store/useServerData.ts';

/** Whether to offer staff a way to write to this patient. The server enforces the same. */
export function useCanWriteTo(enrolmentId: string): boolean {
  const patient = useKeptData(patientDetailQuery(enrolmentId)).data;
  return patient?.status !== 'discharged' && !patient?.purgeAt;
}

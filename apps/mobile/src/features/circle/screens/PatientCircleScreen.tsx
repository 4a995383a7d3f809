import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { patientCircleQuery } from '#services/api/circle.ts';
import { useServerData } from '#store/useServerData.ts';
import { ReadOnlyCircle } from '../components/ReadOnlyCircle';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientCircleScreen({ route }: Props): ReactElement {
  return <ReadOnlyCircle circle={useServerData(patientCircleQuery(route.params.enrolmentId))} />;
}

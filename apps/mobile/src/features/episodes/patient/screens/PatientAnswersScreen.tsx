import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { patientResponsesQuery } from '#services/api/enrolments.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { ResponseCard } from '../components/ResponseCard';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientAnswersScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      source={usePagedData(patientResponsesQuery(route.params.enrolmentId))}
      keyOf={(response) => response.id}
      renderItem={(response) => <ResponseCard response={response} />}
      empty={
        <EmptyState
          icon="clipboard-outline"
          title={t('patient.noAnswersTitle')}
          body={t('patient.noAnswersBody')}
        />
      }
    />
  );
}

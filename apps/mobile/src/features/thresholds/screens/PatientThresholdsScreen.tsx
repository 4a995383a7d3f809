import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ListScreen } from '../../../components/ui/ListScreen';
import { Text } from '../../../components/ui/Text';
import { thresholdsQuery } from '../../../services/api/thresholds';
import { useServerData } from '../../../store/useServerData';
import { PatientRuleCard } from '../components/PatientRuleCard';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientThresholdsScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const { t } = useTranslation();
  return (
    <ListScreen
      source={useServerData(thresholdsQuery(enrolmentId))}
      header={<Text ink="secondary">{t('thresholds.intro')}</Text>}
      keyOf={({ rule }) => rule.id}
      renderItem={(patientRule) => (
        <PatientRuleCard enrolmentId={enrolmentId} patientRule={patientRule} />
      )}
      empty={
        <EmptyState
          icon="options-outline"
          title={t('thresholds.emptyTitle')}
          body={t('thresholds.emptyBody')}
        />
      }
    />
  );
}

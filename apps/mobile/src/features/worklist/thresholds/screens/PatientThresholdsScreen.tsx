import { isBuiltInLimit } from '@mendalong/shared/rules/builtInLimits';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { thresholdsQuery } from '#services/api/thresholds.ts';
import { useServerData } from '#store/useServerData.ts';
import { PatientRuleCard } from '../components/PatientRuleCard';

type Props = StaticScreenProps<{ enrolmentId: string }>;

export function PatientThresholdsScreen({ route }: Props): ReactElement {
  const { enrolmentId } = route.params;
  const { t } = useTranslation();
  const source = useServerData(thresholdsQuery(enrolmentId));
  return (
    <ListScreen
      source={source}
      header={<Text ink="secondary">{t('thresholds.intro')}</Text>}
      keyOf={({ rule }) => rule.id}
      groupOf={({ rule }) =>
        t(isBuiltInLimit(rule) ? 'thresholds.builtIn' : 'thresholds.ofPathway')
      }
      renderItem={(patientRule) => (
        <PatientRuleCard
          enrolmentId={enrolmentId}
          patientRule={patientRule}
          others={source.data?.filter((other) => other !== patientRule) ?? []}
        />
      )}
    />
  );
}

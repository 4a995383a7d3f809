import type { DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '#components/ui/Text.tsx';
import { Filter } from './Filter';

const WIDTH = 130;

interface Props {
  /** Undefined while the list holds several pathways. */
  pathway: PathwaySummary | undefined;
  filter: DashboardFilter;
  onChange: (change: DashboardFilter) => void;
}

/** Open or overdue, then which assessment, then which of its time points. */
export function QuestionnaireFilters({ pathway, filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const questionnaires = pathway?.questionnaires ?? [];
  const timePoints = questionnaires.find(({ id }) => id === filter.assessmentId)?.timePoints ?? [];

  const changeState = (questionnaire: DashboardFilter['questionnaire']): void => {
    if (questionnaire) onChange({ questionnaire });
    else onChange({ questionnaire, assessmentId: undefined, timePointId: undefined });
  };

  return (
    <>
      <Filter
        label={t('dashboard.questionnaire')}
        width={WIDTH}
        options={[
          { value: 'open', label: t('dashboard.questionnaireFilter.open') },
          { value: 'overdue', label: t('dashboard.questionnaireFilter.overdue') },
        ]}
        value={filter.questionnaire}
        onChange={changeState}
      />
      {filter.questionnaire && !pathway && (
        <Text variant="small" ink="secondary" style={{ width: '100%' }}>
          {t('dashboard.choosePathwayFirst')}
        </Text>
      )}
      {filter.questionnaire && pathway && (
        <Filter
          label={t('dashboard.whichQuestionnaire')}
          width={WIDTH}
          options={questionnaires.map(({ id, title }) => ({ value: id, label: title }))}
          value={filter.assessmentId}
          onChange={(assessmentId) => onChange({ assessmentId, timePointId: undefined })}
        />
      )}
      {timePoints.length > 0 && (
        <Filter
          label={t('dashboard.timePoint')}
          width={WIDTH}
          options={timePoints.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.timePointId}
          onChange={(timePointId) => onChange({ timePointId })}
        />
      )}
    </>
  );
}

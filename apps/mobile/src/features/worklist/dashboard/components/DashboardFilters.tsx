import { dashboardFilterSchema, type DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '#components/ui/Choice.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { pathwaysQuery } from '#services/api/pathways.ts';
import { useServerData } from '#store/useServerData.ts';
import { Filter } from './Filter';
import { QuestionnaireFilters } from './QuestionnaireFilters';

const ALERT_FILTERS = dashboardFilterSchema.shape.alert.unwrap().options;

interface Props {
  filter: DashboardFilter;
  onChange: (change: DashboardFilter) => void;
}

export function DashboardFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const pathways = useServerData(pathwaysQuery()).data ?? [];
  const shownPathways = filter.pathwayId
    ? pathways.filter(({ id }) => id === filter.pathwayId)
    : pathways;

  return (
    <Wrap $gap="xs">
      <Filter
        label={t('dashboard.pathway')}
        options={pathways.map(({ id, name }) => ({ value: id, label: name }))}
        value={filter.pathwayId}
        onChange={(pathwayId) =>
          onChange({
            pathwayId,
            stageId: undefined,
            assessmentId: undefined,
            timePointId: undefined,
          })
        }
      />
      <Filter
        label={t('dashboard.stage')}
        options={stageOptions(shownPathways)}
        value={filter.stageId}
        onChange={(stageId) => onChange({ stageId })}
      />
      <Filter
        label={t('dashboard.alert')}
        options={ALERT_FILTERS.map((value) => ({
          value,
          label: t(`dashboard.alertFilter.${value}`),
        }))}
        value={filter.alert}
        onChange={(alert) => onChange({ alert })}
      />
      <Filter
        label={t('ownPlan.filter')}
        options={[
          { value: 'gaps', label: t('ownPlan.gapsFilter') },
          { value: 'unrepeated', label: t('ownPlan.unrepeatedBadge') },
        ]}
        value={filter.plan}
        onChange={(plan) => onChange({ plan })}
      />
      <QuestionnaireFilters
        pathway={shownPathways.length === 1 ? shownPathways[0] : undefined}
        filter={filter}
        onChange={onChange}
      />
    </Wrap>
  );
}

function stageOptions(pathways: PathwaySummary[]): Option<string>[] {
  return pathways.flatMap((pathway) =>
    pathway.stages.map(({ id, name }) => ({
      value: id,
      label: pathways.length === 1 ? name : `${name} · ${pathway.name}`,
    }))
  );
}

import type { DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import { useTranslation } from 'react-i18next';
import { pathwaysQuery } from '#services/api/pathways.ts';
import { useKeptData } from '#store/useServerData.ts';

/** Such as "All patients · Stage: First week · Silent 3+ days". */
export function useFilterWords(filter: DashboardFilter): string {
  const { t } = useTranslation();
  const scope = t(filter.scope === 'mine' ? 'updates.filter.mine' : 'updates.filter.all');
  return [scope, ...useNarrowingWords(filter)].join(' · ');
}

/** A few words for each filter that is on, apart from the scope. */
export function useNarrowingWords(filter: DashboardFilter): string[] {
  const { pathwayId, stageId, alert, plan, questionnaire, tile, search } = filter;
  const { t } = useTranslation();
  const pathways = useKeptData(pathwaysQuery()).data ?? [];
  // Two pathways may have a stage of the same name, so a stage always comes with its pathway.
  const pathway = pathways.find(
    ({ id, stages }) => id === pathwayId || stages.some((stage) => stage.id === stageId)
  );
  const stage = pathway?.stages.find(({ id }) => id === stageId);
  // An assessment is chosen with no pathway only where the provider has just one.
  const assessment = (pathway ?? pathways[0])?.questionnaires?.find(
    ({ id }) => id === filter.assessmentId
  );
  const timePoint = assessment?.timePoints.find(({ id }) => id === filter.timePointId);

  return [
    pathway && `${t('dashboard.pathway')}: ${pathway.name}`,
    stage && `${t('dashboard.stage')}: ${stage.name}`,
    alert && `${t('dashboard.alert')}: ${t(`dashboard.alertFilter.${alert}`)}`,
    plan && t(plan === 'gaps' ? 'ownPlan.gapsFilter' : 'ownPlan.unrepeatedBadge'),
    questionnaire &&
      `${t('dashboard.questionnaire')}: ${t(`dashboard.questionnaireFilter.${questionnaire}`)}`,
    assessment?.title,
    timePoint?.name,
    tile && tile !== 'unreached' && t(`dashboard.tiles.${tile}`),
    search && t('updates.filter.search', { search }),
  ].filter((words) => typeof words === 'string');
}

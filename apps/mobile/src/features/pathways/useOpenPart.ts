import type { Draft } from '@mendalong/shared/contracts/drafts';
import { useNavigation } from '@react-navigation/native';

/** Gives a function that opens an item's editor, or undefined if the item has been removed. */
export function useOpenPart(draft: Draft): (id: string | null) => (() => void) | undefined {
  const navigation = useNavigation();
  const { stages, taskTemplates, contentItems, assessments, alertRules } = draft.definition;
  const pathwayId = draft.id;

  return (id) => {
    if (id === null) {
      // Null means the pathway itself. If it has no stages, the name form cannot fix its problem.
      return stages.length > 0
        ? () => navigation.navigate('PathwayNameForm', { draft })
        : undefined;
    }
    const hasId = (item: { id: string }): boolean => item.id === id;

    if (stages.some(hasId)) {
      return () => navigation.navigate('PathwayStage', { pathwayId, stageId: id });
    }

    const task = taskTemplates.find(hasId);
    if (task) return () => navigation.navigate('TaskTemplateForm', { draft, task });

    const item = contentItems.find(hasId);
    if (item?.kind === 'article') return () => navigation.navigate('ArticleForm', { draft, item });
    if (item) return () => navigation.navigate('VideoForm', { draft, item });

    if (assessments.some(hasId)) {
      return () => navigation.navigate('PathwayAssessment', { pathwayId, assessmentId: id });
    }

    const option = draft.definition.options?.find(hasId);
    if (option) return () => navigation.navigate('PatientOptionForm', { draft, option });

    const target = draft.definition.targets?.find(hasId);
    if (target) return () => navigation.navigate('TargetForm', { draft, target });

    if (draft.definition.keyMeasures?.some(hasId)) {
      return () => navigation.navigate('KeyMeasureForm', { draft, measureId: id });
    }

    const rule = alertRules.find(hasId);
    return rule && (() => navigation.navigate('RuleForm', { draft, rule }));
  };
}

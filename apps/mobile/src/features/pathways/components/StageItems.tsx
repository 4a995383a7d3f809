import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Stage, TaskTemplate } from '@mendalong/shared/contracts/pathways';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '#components/ui/Icon.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { blankAssessment, blankContent, blankTask } from '../blanks';
import { swapItems } from '../edits';
import { ImportButton } from '../importing/ImportButton';
import { OnlyForCaption } from '../options/OnlyForCaption';
import { PART_ICONS } from '../partIcons';
import { itemsOfStage } from '../stageEdits';
import { useOpenPart } from '../useOpenPart';
import { usePathwayWording } from '../usePathwayWording';
import { AddButton } from './AddButton';
import { EditorList, type EditorRow } from './EditorList';
import { ProblemNotes } from './ProblemNotes';

export function StageItems({ draft, stage }: { draft: Draft; stage: Stage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const wording = usePathwayWording();
  const open = useOpenPart(draft);
  const { taskTemplates, contentItems, assessments } = itemsOfStage(draft.definition, stage.id);

  function rowOf(
    { id, title, onlyFor }: Pick<TaskTemplate, 'id' | 'title' | 'onlyFor'>,
    icon: IconName,
    caption: string
  ): EditorRow {
    const problems = draft.problems.filter((problem) => problem.id === id);
    return {
      id,
      title,
      icon,
      caption,
      children: <OnlyForCaption definition={draft.definition} onlyFor={onlyFor} />,
      onPress: open(id),
      below: <ProblemNotes problems={problems} />,
    };
  }

  return (
    <>
      <EditorList
        draft={draft}
        label={t('pathways.tasks')}
        rows={taskTemplates.map((task) => rowOf(task, PART_ICONS.task, wording.taskTiming(task)))}
        whenEmpty={t('pathways.noTasks')}
        swap={(earlierId, laterId) => swapItems('taskTemplates', earlierId, laterId)}
      >
        <AddButton
          label={t('pathways.add.task')}
          onPress={(id) =>
            navigation.navigate('TaskTemplateForm', {
              draft,
              task: blankTask(id, draft.definition, stage),
            })
          }
        />
      </EditorList>
      <EditorList
        draft={draft}
        label={t('pathways.content')}
        rows={contentItems.map((item) =>
          rowOf(item, PART_ICONS[item.kind], format.stageDay(item.releaseDayOffset))
        )}
        whenEmpty={t('pathways.noContent')}
        swap={(earlierId, laterId) => swapItems('contentItems', earlierId, laterId)}
      >
        <AddButton
          label={t('pathways.add.article')}
          onPress={(id) =>
            navigation.navigate('ArticleForm', { draft, item: blankContent(id, 'article', stage) })
          }
        />
        <AddButton
          label={t('pathways.add.video')}
          onPress={(id) =>
            navigation.navigate('VideoForm', { draft, item: blankContent(id, 'video', stage) })
          }
        />
      </EditorList>
      <EditorList
        draft={draft}
        label={t('pathways.assessments')}
        rows={assessments.map((item) =>
          rowOf(item, PART_ICONS.assessment, wording.assessmentTiming(item))
        )}
        whenEmpty={t('pathways.noAssessments')}
        swap={(earlierId, laterId) => swapItems('assessments', earlierId, laterId)}
      >
        <AddButton
          label={t('pathways.add.assessment')}
          onPress={(id) =>
            navigation.navigate('AssessmentForm', { draft, assessment: blankAssessment(id, stage) })
          }
        />
        <ImportButton draft={draft} stage={stage} />
      </EditorList>
    </>
  );
}

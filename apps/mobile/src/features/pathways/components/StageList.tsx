import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Stage } from '@mendalong/shared/contracts/pathways';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { blankStage } from '../blanks';
import { PART_ICONS } from '../partIcons';
import { itemsOfStage, lastDayOf, swapStages } from '../stageEdits';
import { useOpenPart } from '../useOpenPart';
import { usePathwayWording } from '../usePathwayWording';
import { AddButton } from './AddButton';
import { EditorList, type EditorRow } from './EditorList';
import { ProblemCount } from './ProblemCount';

export function StageList({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = usePathwayWording();
  const open = useOpenPart(draft);
  const { definition } = draft;

  function rowOf(stage: Stage): EditorRow {
    const items = Object.values(itemsOfStage(definition, stage.id)).flat();
    const problems = draft.problems.filter(({ id }) =>
      [stage, ...items].some((part) => part.id === id)
    );
    const days = wording.days(stage.startDayOffset, lastDayOf(definition, stage));
    return {
      id: stage.id,
      icon: PART_ICONS.stage,
      title: stage.name,
      caption: `${days} · ${t('pathways.items', { count: items.length })}`,
      below: <ProblemCount count={problems.length} />,
      onPress: open(stage.id),
    };
  }

  return (
    <EditorList
      draft={draft}
      label={t('pathways.stages')}
      rows={definition.stages.map(rowOf)}
      whenEmpty={t('pathways.noStages')}
      swap={swapStages}
    >
      <AddButton
        label={t('pathways.add.stage')}
        onPress={(id) =>
          navigation.navigate('StageForm', { draft, stage: blankStage(id, definition) })
        }
      />
    </EditorList>
  );
}

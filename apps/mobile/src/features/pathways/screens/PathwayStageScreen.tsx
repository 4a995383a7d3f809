import type { Draft } from '@mendalong/shared/contracts/drafts';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useAction } from '#store/useAction.ts';
import { ProblemNotes } from '../components/ProblemNotes';
import { RemoveButton } from '../components/RemoveButton';
import { RemovedFromDraft } from '../components/RemovedFromDraft';
import { StageItems } from '../components/StageItems';
import { WithDraft } from '../components/WithDraft';
import { PART_ICONS } from '../partIcons';
import { lastDayOf, removeStage } from '../stageEdits';
import { usePathwayWording } from '../usePathwayWording';
import { useSaveAndLeave } from '../useSaveAndLeave';

type Props = StaticScreenProps<{ pathwayId: string; stageId: string }>;

export function PathwayStageScreen({ route: { params } }: Props): ReactElement {
  return (
    <WithDraft pathwayId={params.pathwayId}>
      {(draft) => <StageOverview draft={draft} stageId={params.stageId} />}
    </WithDraft>
  );
}

function StageOverview({ draft, stageId }: { draft: Draft; stageId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = usePathwayWording();
  const { saveAndLeave } = useSaveAndLeave(draft);
  const remove = useAction(() => saveAndLeave(removeStage(stageId)));

  const stage = draft.definition.stages.find(({ id }) => id === stageId);
  if (!stage) return <RemovedFromDraft />;
  return (
    <>
      <Card>
        <Row
          icon={PART_ICONS.stage}
          title={stage.name}
          caption={wording.days(stage.startDayOffset, lastDayOf(draft.definition, stage))}
          onPress={() => navigation.navigate('StageForm', { draft, stage })}
        />
        <ProblemNotes problems={draft.problems.filter(({ id }) => id === stageId)} />
      </Card>
      <StageItems draft={draft} stage={stage} />
      {draft.heldStageIds.includes(stageId) ? (
        <Notice tone="neutral" message={t('pathways.stageHeld')} />
      ) : (
        <RemoveButton kind="stage" action={remove} />
      )}
    </>
  );
}

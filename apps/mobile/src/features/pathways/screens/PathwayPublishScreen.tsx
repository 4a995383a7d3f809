import type { Draft, PathwayProblem } from '@mendalong/shared/contracts/drafts';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { ChangeRow } from '../components/ChangeRow';
import { ProblemNotes } from '../components/ProblemNotes';
import { PublishControls } from '../components/PublishControls';
import { SmallCorrectionChoice } from '../components/SmallCorrectionChoice';
import { TailoredPatients } from '../components/TailoredPatients';
import { WithDraft } from '../components/WithDraft';
import { PART_ICONS } from '../partIcons';
import { TextRow, textsWithProblems } from '../translating/TextRow';
import { TextsToCheck } from '../translating/TextsToCheck';
import { useOpenPart } from '../useOpenPart';
import { usePathwayWording } from '../usePathwayWording';
import { useSmallCorrections, type SmallCorrections } from '../useSmallCorrections';

type Props = StaticScreenProps<{ pathwayId: string }>;

export function PathwayPublishScreen({ route }: Props): ReactElement {
  const { leave } = useLeaving();
  const corrections = useSmallCorrections();
  // With large text the controls scroll with the page, as a fixed footer would cover most of it.
  const isCramped = useIsCramped();
  const controls = (draft: Draft): ReactNode =>
    draft.hasChanges && (
      <PublishControls
        draft={draft}
        smallCorrectionIds={corrections.idsIn(draft)}
        onPublished={leave}
      />
    );
  return (
    <WithDraft pathwayId={route.params.pathwayId} footer={(draft) => !isCramped && controls(draft)}>
      {(draft) => (
        <>
          <Review draft={draft} corrections={corrections} />
          {isCramped && controls(draft)}
        </>
      )}
    </WithDraft>
  );
}

interface ReviewProps {
  draft: Draft;
  corrections: SmallCorrections;
}

function Review({ draft, corrections }: ReviewProps): ReactElement {
  const { t } = useTranslation();
  const wording = usePathwayWording();
  const open = useOpenPart(draft);
  const navigation = useNavigation();
  const { problems, changes } = draft;
  const openLanguages = (): void =>
    navigation.navigate('PathwayLanguages', { pathwayId: draft.id });

  if (!draft.hasChanges) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={t('publishing.nothingTitle')}
        body={t('publishing.nothingBody')}
      />
    );
  }
  return (
    <>
      <Text variant="title">{draft.name}</Text>
      {problems.length > 0 && (
        <RowGroup label={t('publishing.problems', { count: problems.length })}>
          {problems
            .filter(({ kind }) => kind !== 'languages')
            .map((problem, position) => (
              <Stack key={position} $gap="xxs">
                <Row
                  icon={PART_ICONS[problem.kind]}
                  tone="error"
                  title={wording.title(problem)}
                  caption={problem.askedIn ?? placeInAssessment(draft, problem)}
                  onPress={open(problem.id)}
                />
                <ProblemNotes problems={[problem]} />
              </Stack>
            ))}
          {textsWithProblems(draft).map((text) => (
            <TextRow key={text.key} draft={draft} text={text} />
          ))}
        </RowGroup>
      )}
      <Notice
        tone="info"
        message={
          draft.isPublished
            ? t('publishing.reach', { count: draft.patients })
            : t('publishing.firstTime')
        }
      />
      {draft.patients > 0 && <TailoredPatients pathwayId={draft.id} />}
      <RowGroup label={t('publishing.changes')}>
        {changes.map((part, position) => (
          <Stack key={position} $gap="xs">
            <ChangeRow
              part={part}
              onPress={part.kind === 'languages' ? openLanguages : open(part.id)}
            />
            <SmallCorrectionChoice draft={draft} part={part} corrections={corrections} />
          </Stack>
        ))}
      </RowGroup>
      <TextsToCheck draft={draft} />
    </>
  );
}

/** The question or the scale that has the problem. */
function placeInAssessment({ definition }: Draft, problem: PathwayProblem): string | undefined {
  const assessment = definition.assessments.find(({ id }) => id === problem.id);
  const question = assessment?.questions.find(({ id }) => id === problem.questionId);
  return question?.text ?? assessment?.scales?.find(({ id }) => id === problem.scaleId)?.name;
}

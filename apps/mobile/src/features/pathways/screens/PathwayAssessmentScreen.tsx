import type { Draft } from '@mendalong/shared/contracts/drafts';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useAction } from '#store/useAction.ts';
import { ProblemNotes } from '../components/ProblemNotes';
import { QuestionList } from '../components/QuestionList';
import { RemoveButton } from '../components/RemoveButton';
import { RemovedFromDraft } from '../components/RemovedFromDraft';
import { WithDraft } from '../components/WithDraft';
import { removeItem } from '../edits';
import { OnlyForCaption } from '../options/OnlyForCaption';
import { PART_ICONS } from '../partIcons';
import { ScoreList } from '../scores/ScoreList';
import { TranslatedTrialRow } from '../translating/TranslatedTrialRow';
import { usePathwayWording } from '../usePathwayWording';
import { useSaveAndLeave } from '../useSaveAndLeave';

type Props = StaticScreenProps<{ pathwayId: string; assessmentId: string }>;

export function PathwayAssessmentScreen({ route: { params } }: Props): ReactElement {
  return (
    <WithDraft pathwayId={params.pathwayId}>
      {(draft) => <AssessmentOverview draft={draft} assessmentId={params.assessmentId} />}
    </WithDraft>
  );
}

interface OverviewProps {
  draft: Draft;
  assessmentId: string;
}

function AssessmentOverview({ draft, assessmentId }: OverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = usePathwayWording();
  const { saveAndLeave } = useSaveAndLeave(draft);
  const remove = useAction(() => saveAndLeave(removeItem('assessments', assessmentId)));

  const assessment = draft.definition.assessments.find(({ id }) => id === assessmentId);
  if (!assessment) return <RemovedFromDraft />;
  const problems = draft.problems.filter(
    ({ id, questionId, scaleId, sums }) => id === assessmentId && !questionId && !scaleId && !sums
  );
  return (
    <>
      <Card>
        <Row
          icon={PART_ICONS.assessment}
          title={assessment.title}
          caption={wording.assessmentTiming(assessment)}
          onPress={() => navigation.navigate('AssessmentForm', { draft, assessment })}
        >
          <OnlyForCaption definition={draft.definition} onlyFor={assessment.onlyFor} />
        </Row>
        <ProblemNotes problems={problems} />
      </Card>
      <QuestionList draft={draft} assessment={assessment} />
      {assessment.questions.length > 0 && (
        <>
          <ScoreList draft={draft} assessment={assessment} />
          <RowGroup>
            <Row
              icon="eye-outline"
              tone="info"
              title={t('rehearsal.tryAssessment')}
              caption={t('rehearsal.tryAssessmentCaption')}
              onPress={() =>
                navigation.navigate('AssessmentTrial', {
                  draft,
                  assessment: { ...assessment, assessmentId },
                })
              }
            />
            {Boolean(draft.definition.translations?.length) && (
              <TranslatedTrialRow draft={draft} assessmentId={assessmentId} />
            )}
          </RowGroup>
        </>
      )}
      <RemoveButton kind="assessment" action={remove} />
    </>
  );
}

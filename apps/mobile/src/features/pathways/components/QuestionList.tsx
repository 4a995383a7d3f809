import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { Question } from '@mendalong/shared/contracts/questions';
import { countsTowardsTotal, hasTotal, isRequired } from '@mendalong/shared/rules/answers';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { blankQuestion } from '../blanks';
import { editAssessment, swapped } from '../edits';
import { usePathwayWording } from '../usePathwayWording';
import { AddButton } from './AddButton';
import { EditorList, type EditorRow } from './EditorList';
import { ProblemNotes } from './ProblemNotes';

interface Props {
  draft: Draft;
  assessment: Assessment;
}

export function QuestionList({ draft, assessment }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const wording = usePathwayWording();
  const open = (question: Question): void =>
    navigation.navigate('QuestionForm', { draft, assessment, question });

  const problems = draft.problems.filter(({ id }) => id === assessment.id);

  function rowOf(question: Question): EditorRow {
    const { id, type, text, weight, showIf } = question;
    const scoring = countsTowardsTotal(question)
      ? t('pathways.weighted', { weight: format.number(weight) })
      : t('pathways.notScored');
    const facts = [
      t(`pathwayForms.questionTypes.${type}`),
      hasTotal(assessment) && scoring,
      !isRequired(question) && t('assessmentForms.optional'),
    ];
    return {
      id,
      title: text,
      caption: facts.filter(Boolean).join(' · '),
      children: showIf && (
        <Text variant="small" ink="info">
          {wording.condition(assessment.questions, showIf)}
        </Text>
      ),
      below: <ProblemNotes problems={problems.filter(({ questionId }) => questionId === id)} />,
      onPress: () => open(question),
    };
  }

  return (
    <EditorList
      draft={draft}
      label={t('pathways.questions')}
      rows={assessment.questions.map(rowOf)}
      whenEmpty={t('pathways.noQuestions')}
      swap={(earlierId, laterId) =>
        editAssessment(assessment, ({ questions }) => ({
          questions: swapped(questions, earlierId, laterId),
        }))
      }
    >
      <AddButton
        label={t('pathways.add.question')}
        onPress={(id) => open(blankQuestion(id, assessment))}
      />
    </EditorList>
  );
}

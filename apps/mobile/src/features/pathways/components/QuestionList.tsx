import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import type { Question } from '@mendalong/shared/contracts/questions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '#localization/useFormat.ts';
import { blankQuestion } from '../blanks';
import { editAssessment, swapped } from '../edits';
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
  const open = (question: Question): void =>
    navigation.navigate('QuestionForm', { draft, assessment, question });

  function rowOf(question: Question): EditorRow {
    const { id, type, text, weight } = question;
    const scoring =
      weight === 0
        ? t('pathways.notScored')
        : t('pathways.weighted', { weight: format.number(weight) });
    return {
      id,
      title: text,
      caption: `${t(`pathwayForms.questionTypes.${type}`)} · ${scoring}`,
      below: (
        <ProblemNotes problems={draft.problems.filter(({ questionId }) => questionId === id)} />
      ),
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
      <AddButton label={t('pathways.add.question')} onPress={(id) => open(blankQuestion(id))} />
    </EditorList>
  );
}

import type { Condition, Question } from '@mendalong/shared/contracts/questions';
import type { ImportedQuestion } from '@mendalong/shared/questionnaireImport/importItem';
import { canCount } from '@mendalong/shared/questionnaireImport/proposeTotal';
import { chosenOptions, hasChoices } from '@mendalong/shared/rules/choices';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Choice } from '#components/ui/Choice.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

interface Props extends Pick<ImportedQuestion, 'question' | 'caveats'> {
  /** All that are imported, this one among them. */
  questions: Question[];
  isCounted: boolean;
  /** Left out while the question cannot count towards a total. */
  onToggle?: () => void;
}

export function ImportedQuestionCard({
  question,
  questions,
  caveats,
  isCounted,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const position = questions.findIndex(({ id }) => id === question.id);
  const title = `${position + 1}. ${question.text}`;
  const { introduction, showIf } = question;
  const hasNewIntroduction = introduction && introduction !== questions[position - 1]?.introduction;

  const choices = (hasChoices(question) ? question.options : []).map(({ label, points }) => {
    if (!canCount(question)) return label;
    const worth = points === null ? t('questionnaireImport.worthNothing') : format.number(points);
    return `${label}\u00a0(${worth})`;
  });
  const details = (
    <Stack $gap="xxs">
      <Text variant="caption" ink="secondary">
        {describeType(question, t)}
      </Text>
      {choices.length > 0 && <Text variant="small">{choices.join(' · ')}</Text>}
      {showIf && (
        <Text variant="small" ink="secondary">
          {describeCondition(showIf, questions, t)}
        </Text>
      )}
      {caveats.map((caveat) => (
        <Text key={caveat} variant="small" ink="warning">
          {t(`questionnaireImport.caveats.${caveat}`)}
        </Text>
      ))}
    </Stack>
  );

  return (
    <Stack $gap="xs">
      {Boolean(hasNewIntroduction) && (
        <Text variant="small" ink="secondary">
          {introduction}
        </Text>
      )}
      {onToggle ? (
        <Choice role="checkbox" label={title} isChosen={isCounted} onPress={onToggle}>
          {details}
        </Choice>
      ) : (
        <Card $gap="xxs">
          <Text variant="strong">{title}</Text>
          {details}
        </Card>
      )}
    </Stack>
  );
}

function describeCondition(condition: Condition, questions: Question[], t: TFunction): string {
  const position = questions.findIndex(({ id }) => id === condition.questionId);
  const earlier = questions[position];
  if (!earlier) return '';
  const answers =
    'optionIds' in condition
      ? chosenOptions(earlier, condition.optionIds).map(({ label }) => label)
      : [`${t(`pathwayForms.operators.${condition.operator}`)} ${condition.threshold}`];
  return t('questionnaireImport.askedAfter', {
    number: position + 1,
    answers: answers.join(t('questionnaireImport.or')),
  });
}

function describeType(question: Question, t: TFunction): string {
  const parts: string[] = [t(`pathwayForms.questionTypes.${question.type}`)];
  if (question.type === 'scale') parts.push(question.lowLabel, question.highLabel);
  if (question.type === 'number') {
    parts.push(question.unit);
    if (question.min !== null) {
      parts.push(t('questionnaireImport.atLeast', { limit: question.min }));
    }
    if (question.max !== null) parts.push(t('questionnaireImport.atMost', { limit: question.max }));
  }
  return parts.filter(Boolean).join(' · ');
}

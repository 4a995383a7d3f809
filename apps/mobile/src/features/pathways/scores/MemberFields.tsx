import type { Questionnaire } from '@mendalong/shared/contracts/questions';
import { scalesBefore } from '@mendalong/shared/rules/scaleProblem';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choice } from '#components/ui/Choice.tsx';
import { Fold } from '#components/ui/Fold.tsx';
import { useBoundField } from '#components/ui/formFields.tsx';
import { SelectField } from '#components/ui/SelectField.tsx';
import { toggled } from '../edits';
import { scorableQuestions, type TypedScale } from './typedScale';
import { useScoreWording } from './useScoreWording';

interface Props {
  questionnaire: Questionnaire;
  scaleId: string;
}

/** What a scale includes: a run of questions, which ticks can then adjust, and earlier scales. */
export function MemberFields({ questionnaire, scaleId }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = useScoreWording(questionnaire);
  const { control, setValue } = useFormContext<TypedScale>();
  const memberIds = useWatch({ control, name: 'memberIds' });
  const { onChange, error } = useBoundField({ control, name: 'memberIds' });

  const questions = scorableQuestions(questionnaire).map((question) => ({
    value: question.id,
    label: `${questionnaire.questions.indexOf(question) + 1}. ${question.text}`,
  }));
  const questionIds = questions.map(({ value }) => value);
  const earlier = scalesBefore(questionnaire, scaleId);
  // A later scale is listed while it is a member, so that it can be unticked.
  const scales = (questionnaire.scales ?? [])
    .filter((scale) => earlier.includes(scale) || memberIds.includes(scale.id))
    .map(({ id, name }) => ({ value: id, label: name }));
  const chosenQuestionIds = questionIds.filter((id) => memberIds.includes(id));
  const [firstId, lastId] = [chosenQuestionIds[0], chosenQuestionIds.at(-1)];

  function change(changedIds: string[]): void {
    onChange(changedIds);
    // That switch is shown only for some members, and must not act unseen on others.
    setValue('evensPoints', false);
  }

  function chooseRun(fromId: string, toId: string): void {
    const from = questionIds.indexOf(fromId);
    const run = questionIds.slice(from, Math.max(from, questionIds.indexOf(toId)) + 1);
    change([...run, ...memberIds.filter((id) => !questionIds.includes(id))]);
  }

  const toggle = (id: string): void => change(toggled(memberIds, id));

  return (
    <>
      <SelectField
        label={t('scoreForms.fromQuestion')}
        error={error}
        options={questions}
        value={firstId ?? ''}
        onChange={(id) => chooseRun(id, lastId ?? id)}
      />
      <SelectField
        label={t('scoreForms.toQuestion')}
        options={questions.slice(firstId ? questionIds.indexOf(firstId) : 0)}
        value={lastId ?? ''}
        onChange={(id) => chooseRun(firstId ?? id, id)}
      />
      <Fold
        title={t(scales.length > 0 ? 'scoreForms.tickMembers' : 'scoreForms.tickQuestions')}
        caption={wording.members(memberIds)}
        startsOpen={scales.some(({ value }) => memberIds.includes(value))}
      >
        {[...scales, ...questions].map(({ value, label }) => (
          <Choice
            key={value}
            role="checkbox"
            label={label}
            isChosen={memberIds.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </Fold>
    </>
  );
}

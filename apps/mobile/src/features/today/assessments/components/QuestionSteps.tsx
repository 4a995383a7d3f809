import type { Answers, Question } from '@mendalong/shared/contracts/questions';
import { askedQuestions } from '@mendalong/shared/rules/conditions';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { Grow, Stack, Wrap } from '#components/ui/layout.ts';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { ProgressBar } from '#components/ui/ProgressBar.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useAction } from '#store/useAction.ts';
import { answersOf, checkInput, type Inputs } from '../checkInput';
import { QuestionInput } from './QuestionInput';

/** How far someone has got. */
export interface Place {
  inputs: Inputs;
  /** Among the questions that are asked. */
  position: number;
}

interface Props {
  questions: Question[];
  startAt?: Place;
  /** For keeping the answers. Without it, leaving the screen asks before they are lost. */
  onChange?: (place: Place) => void;
  /** Shown above every question. */
  children?: ReactNode;
  onSubmit: (answers: Answers) => Promise<void> | void;
}

export function QuestionSteps({
  questions,
  startAt = { inputs: {}, position: 0 },
  onChange,
  onSubmit,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ inputs, position }, setPlace] = useState<Place>(startAt);
  const [hasTriedNext, setTriedNext] = useState(false);
  const answers = answersOf(questions, inputs);
  const submit = useAction(async () => onSubmit(answers));

  // A condition names an earlier question, so an answer changes only the questions after it.
  const asked = askedQuestions(questions, answers);
  const question = asked[position];
  if (!question) throw new Error('A published assessment has at least one question');
  const isLast = position === asked.length - 1;
  const checked = checkInput(question, inputs[question.id]);
  const problem =
    hasTriedNext && 'problem' in checked ? format.problem(checked.problem) : submit.failure;
  const progress = t('assessment.position', { position: position + 1, total: asked.length });

  const change = (place: Place): void => {
    setPlace(place);
    onChange?.(place);
  };
  const goTo = (next: number): void => {
    setTriedNext(false);
    change({ inputs, position: next });
  };
  const goOn = (): void => {
    if ('problem' in checked) setTriedNext(true);
    else if (isLast) submit.run();
    else goTo(position + 1);
  };

  const footer = (
    <>
      <FailureNotice failure={problem} />
      <Wrap>
        {position > 0 && (
          <Button variant="tinted" label={t('common.back')} onPress={() => goTo(position - 1)} />
        )}
        <Grow>
          <Button
            label={t(isLast ? 'assessment.submit' : 'assessment.next')}
            isBusy={submit.isBusy}
            onPress={goOn}
          />
        </Grow>
      </Wrap>
    </>
  );

  return (
    // The key starts each question at the top of the page.
    <Screen key={question.id} footer={footer}>
      {children}
      <Stack $gap="xs">
        <Text variant="label" ink="secondary">
          {progress}
        </Text>
        <ProgressBar label={progress} fraction={(position + 1) / asked.length} />
      </Stack>
      <QuestionInput
        question={question}
        input={inputs[question.id]}
        onChange={(input) => change({ inputs: { ...inputs, [question.id]: input }, position })}
      />
      <LeaveGuard when={!onChange && Object.keys(inputs).length > 0} />
    </Screen>
  );
}

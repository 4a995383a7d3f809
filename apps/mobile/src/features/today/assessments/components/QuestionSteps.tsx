import type { Answer, Answers, Question } from '@mendalong/shared/contracts/questions';
import { useState, type ReactElement } from 'react';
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
import { checkInput } from '../checkInput';
import { QuestionInput } from './QuestionInput';

type Inputs = Record<string, Answer | undefined>;

interface Props {
  questions: Question[];
  onSubmit: (answers: Answers) => Promise<void> | void;
}

export function QuestionSteps({ questions, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [position, setPosition] = useState(0);
  const [inputs, setInputs] = useState<Inputs>({});
  const [hasTriedNext, setTriedNext] = useState(false);
  const submit = useAction(async () => onSubmit(answersOf(questions, inputs)));

  const question = questions[position];
  if (!question) throw new Error('A published assessment has at least one question');
  const isLast = position === questions.length - 1;
  const checked = checkInput(question, inputs[question.id]);
  const problem =
    hasTriedNext && 'problem' in checked ? format.problem(checked.problem) : submit.failure;
  const progress = t('assessment.position', { position: position + 1, total: questions.length });

  const goTo = (next: number): void => {
    setTriedNext(false);
    setPosition(next);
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
      <Stack $gap="xs">
        <Text variant="label" ink="secondary">
          {progress}
        </Text>
        <ProgressBar label={progress} fraction={(position + 1) / questions.length} />
      </Stack>
      <QuestionInput
        question={question}
        input={inputs[question.id]}
        onChange={(input) => setInputs({ ...inputs, [question.id]: input })}
      />
      <LeaveGuard when={Object.keys(inputs).length > 0} />
    </Screen>
  );
}

function answersOf(questions: Question[], inputs: Inputs): Answers {
  const answers: Answers = {};
  for (const question of questions) {
    const checked = checkInput(question, inputs[question.id]);
    if ('answer' in checked && checked.answer !== undefined) answers[question.id] = checked.answer;
  }
  return answers;
}

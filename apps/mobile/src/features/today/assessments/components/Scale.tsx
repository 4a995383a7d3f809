import type { Answer, Question } from '@mendalong/shared/contracts/questions';
import { SCALE_STEPS } from '@mendalong/shared/rules/answers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Spread, Stack, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';

interface Props {
  question: Extract<Question, { type: 'scale' }>;
  input: Answer | undefined;
  onChange: (step: number) => void;
}

/** Large buttons rather than a slider, which an unsteady hand cannot stop on a number. */
export function Scale({ question, input, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const ends = [
    { value: 0, label: question.lowLabel },
    { value: 10, label: question.highLabel },
  ];
  return (
    <Stack>
      <Spread>
        {ends
          .filter(({ label }) => label !== '')
          .map((end) => (
            <Text key={end.value} ink="secondary">
              {t('assessment.scaleEnd', end)}
            </Text>
          ))}
      </Spread>
      <Keypad role="radiogroup" aria-label={question.text}>
        {SCALE_STEPS.map((step) => (
          <Touchable
            key={step}
            role="radio"
            aria-checked={step === input}
            style={{ width: '25%' }}
            onPress={() => onChange(step)}
          >
            <Step $isChosen={step === input}>
              <Text role="none" variant="heading" ink={step === input ? 'onAccent' : 'text'}>
                {step}
              </Text>
            </Step>
          </Touchable>
        ))}
      </Keypad>
    </Stack>
  );
}

const Keypad = styled(Wrap)`
  gap: 0;
  margin: ${({ theme }) => -theme.space.xxs}px;
  justify-content: center;
`;

const Step = styled.View<{ $isChosen: boolean }>`
  margin: ${({ theme }) => theme.space.xxs}px;
  min-height: 64px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border: 1px solid
    ${({ theme, $isChosen }) => ($isChosen ? theme.tones.accent.ink : theme.colors.outline)};
  background-color: ${({ theme, $isChosen }) => ($isChosen ? theme.tones.accent.ink : theme.colors.card)};
`;

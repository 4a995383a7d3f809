import type { Answer, Question } from '@mendalong/shared/contracts/questions';
import { isRequired } from '@mendalong/shared/rules/answers';
import { offeredOptions, toggleChoice } from '@mendalong/shared/rules/choices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '#components/ui/Choice.tsx';
import { Stack } from '#components/ui/layout.ts';
import { SIGNED_KEYBOARD } from '#components/ui/signedKeyboard.ts';
import { Text } from '#components/ui/Text.tsx';
import { TextField } from '#components/ui/TextField.tsx';
import { useMonitoringHours } from '#hooks/useMonitoringHours.ts';
import { useFormat } from '#localization/useFormat.ts';
import { Scale } from './Scale';

interface Props<Type extends Question['type'] = Question['type']> {
  question: Extract<Question, { type: Type }>;
  input: Answer | undefined;
  onChange: (input: Answer | undefined) => void;
}

export function QuestionInput({ question, input, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const hours = useMonitoringHours();
  // A second tap takes back the answer to an optional question.
  const pick = (picked: Answer | undefined): void =>
    onChange(picked === input && !isRequired(question) ? undefined : picked);

  return (
    <Stack $gap="md">
      <Stack $gap="xxs">
        {Boolean(question.introduction) && <Text ink="secondary">{question.introduction}</Text>}
        <Text variant="title">{question.text}</Text>
        {question.type === 'multi' && <Text ink="secondary">{t('assessment.chooseAny')}</Text>}
        {!isRequired(question) && <Text ink="secondary">{t('assessment.optional')}</Text>}
      </Stack>
      {question.type === 'single' && (
        <SingleChoice question={question} input={input} onChange={pick} />
      )}
      {question.type === 'multi' && (
        <MultiChoice question={question} input={input} onChange={onChange} />
      )}
      {question.type === 'scale' && <Scale question={question} input={input} onChange={pick} />}
      {question.type === 'number' && (
        <NumberInput question={question} input={input} onChange={onChange} />
      )}
      {question.type === 'text' && (
        <TextField
          label={t('assessment.yourAnswer')}
          hint={t('assessment.readInHours', { hours })}
          multiline
          value={typeof input === 'string' ? input : ''}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}

function SingleChoice({ question, input, onChange }: Props<'single'>): ReactElement {
  return (
    <Stack role="radiogroup" aria-label={question.text}>
      {question.options.map(({ id, label }) => (
        <Choice
          key={id}
          role="radio"
          label={label}
          isChosen={input === id}
          onPress={() => onChange(id)}
        />
      ))}
    </Stack>
  );
}

function MultiChoice({ question, input, onChange }: Props<'multi'>): ReactElement {
  const { language } = useFormat();
  const chosen = Array.isArray(input) ? input : [];
  return (
    <Stack>
      {offeredOptions(question, language).map((option) => (
        <Choice
          key={option.id}
          role="checkbox"
          label={option.label}
          isChosen={chosen.includes(option.id)}
          onPress={() => onChange(toggleChoice(question, input, option))}
        />
      ))}
    </Stack>
  );
}

function NumberInput({
  question: { unit, min, max, isWhole },
  input,
  onChange,
}: Props<'number'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const hasRange = min !== null && max !== null;
  const pad = isWhole ? 'number-pad' : 'decimal-pad';
  return (
    <TextField
      label={unit ? t('assessment.yourAnswerIn', { unit }) : t('assessment.yourAnswer')}
      hint={
        hasRange
          ? t('assessment.range', { min: format.number(min), max: format.number(max) })
          : undefined
      }
      keyboardType={min !== null && min < 0 ? SIGNED_KEYBOARD : pad}
      value={typeof input === 'string' ? input : ''}
      onChange={onChange}
    />
  );
}

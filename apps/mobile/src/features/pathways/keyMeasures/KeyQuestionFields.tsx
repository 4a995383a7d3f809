import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choice } from '#components/ui/Choice.tsx';
import { Field } from '#components/ui/Field.tsx';
import { Fold } from '#components/ui/Fold.tsx';
import { FormText, useBoundField } from '#components/ui/formFields.tsx';
import { Stack } from '#components/ui/layout.ts';
import { SelectField } from '#components/ui/SelectField.tsx';
import { toggled } from '../edits';
import { DirectionField } from '../scores/DirectionField';
import { isSameQuestion, sharesScale, type QuestionCandidate } from './candidates';
import type { TypedKeyMeasure } from './typedKeyMeasure';

/** A question is chosen once, and is then ticked in every assessment that asks it. */
export function KeyQuestionFields({
  candidates,
}: {
  candidates: QuestionCandidate[];
}): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TypedKeyMeasure>();
  const [chosenKey, questionKeys] = useWatch({ control, name: ['chosenKey', 'questionKeys'] });
  const { onChange, error } = useBoundField({ control, name: 'questionKeys' });

  const sameAs = (one: QuestionCandidate): QuestionCandidate[] =>
    candidates.filter((other) => isSameQuestion(one, other));
  const distinct = candidates.filter((each) => sameAs(each)[0] === each);
  const chosen = candidates.find(({ key }) => key === chosenKey);
  const same = chosen ? sameAs(chosen) : [];
  const isTicked = ({ key }: QuestionCandidate): boolean => questionKeys.includes(key);
  // One on another scale is listed while it is ticked, so that it can be unticked.
  const others = candidates.filter(
    (each) => chosen && !same.includes(each) && (sharesScale(chosen, each) || isTicked(each))
  );

  function choose(picked: string): void {
    const found = candidates.filter(({ key }) => key === picked).flatMap(sameAs);
    setValue('chosenKey', picked);
    onChange(found.map(({ key }) => key));
  }

  const boxFor = (candidate: QuestionCandidate, caption?: string): ReactElement => (
    <Choice
      key={candidate.key}
      role="checkbox"
      label={candidate.assessment.title}
      caption={caption}
      isChosen={isTicked(candidate)}
      onPress={() => onChange(toggled(questionKeys, candidate.key))}
    />
  );

  return (
    <>
      <SelectField
        label={t('keyMeasures.question')}
        hint={chosen ? undefined : t('keyMeasures.questionHint')}
        error={chosen ? undefined : error}
        options={distinct.map(({ key, question }) => ({ value: key, label: question.text }))}
        value={same[0]?.key ?? ''}
        onChange={choose}
      />
      {chosen && (
        <>
          <FormText
            control={control}
            name="name"
            label={t('keyMeasures.name')}
            hint={t('keyMeasures.nameHint')}
          />
          <DirectionField />
          <Field label={t('keyMeasures.askedIn')} hint={t('keyMeasures.askedInHint')} error={error}>
            <Stack $gap="xs">{same.map((each) => boxFor(each))}</Stack>
          </Field>
          {others.length > 0 && (
            <Fold title={t('keyMeasures.otherWords')} startsOpen={others.some(isTicked)}>
              {others.map((each) => boxFor(each, each.question.text))}
            </Fold>
          )}
        </>
      )}
    </>
  );
}

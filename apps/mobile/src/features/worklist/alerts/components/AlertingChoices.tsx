import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Option, Question } from '@mendalong/shared/contracts/questions';
import { breakingOptions, silencedChoices } from '@mendalong/shared/rules/alertingChoices';
import { chosenOptions, offeredOptions } from '@mendalong/shared/rules/choices';
import { anyOf } from '@mendalong/shared/text/ruleWords';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choice } from '#components/ui/Choice.tsx';
import { Field } from '#components/ui/Field.tsx';
import { useBoundField } from '#components/ui/formFields.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { useFormat } from '#localization/useFormat.ts';

interface Props {
  question: Question;
  /** The rule as the form opened it. Left out if it did not watch this question. */
  opened?: AlertRule;
  /** The pathway's rule, when `opened` is one patient's version of it. */
  usual?: AlertRule;
  /** The choices on which another rule alerts. */
  coveredIds: string[];
}

/** Checkboxes for a form's `optionIds`, with a warning about choices that would stop alerting. */
export function AlertingChoices({
  question,
  opened,
  usual = opened,
  coveredIds,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { control } = useFormContext<{ optionIds: string[] }>();
  const { onChange, error } = useBoundField({ control, name: 'optionIds' });
  const optionIds = useWatch({ control, name: 'optionIds' });

  const options = offeredOptions(question, language);
  const addsUpPoints =
    opened && !opened.optionIds && breakingOptions(opened, question).length === 0;
  const hasTicks = chosenOptions(question, optionIds).length > 0;
  const silenced =
    usual && hasTicks ? silencedChoices(usual, { ...usual, optionIds }, question) : [];

  function captionOf({ id, points }: Option): string | undefined {
    if (addsUpPoints) return t('alerts.worth', { count: points });
    return coveredIds.includes(id) ? t('alerts.covered') : undefined;
  }

  function toggle(tappedId: string): void {
    const willBeTicked = (id: string): boolean =>
      id === tappedId ? !optionIds.includes(id) : optionIds.includes(id);
    onChange(options.map(({ id }) => id).filter(willBeTicked));
  }

  return (
    <>
      {addsUpPoints && <Notice tone="info" message={t('alerts.addsUpPoints')} />}
      <Field label={t('alerts.alertingChoices')} error={error}>
        <Stack $gap="xs">
          {options.map((option) => (
            <Choice
              key={option.id}
              role="checkbox"
              label={option.label}
              caption={captionOf(option)}
              isChosen={optionIds.includes(option.id)}
              onPress={() => toggle(option.id)}
            />
          ))}
        </Stack>
      </Field>
      {silenced.length > 0 && (
        <Notice
          tone="warning"
          message={t('alerts.silenced', { choices: anyOf(silenced, language) })}
        />
      )}
    </>
  );
}

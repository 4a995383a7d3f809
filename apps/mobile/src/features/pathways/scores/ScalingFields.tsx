import type { Questionnaire } from '@mendalong/shared/contracts/questions';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choice } from '#components/ui/Choice.tsx';
import { Field } from '#components/ui/Field.tsx';
import { FieldPair } from '#components/ui/FieldPair.tsx';
import { FormText, useBoundField } from '#components/ui/formFields.tsx';
import { Stack } from '#components/ui/layout.ts';
import { SIGNED_KEYBOARD } from '#components/ui/signedKeyboard.ts';
import { ConversionFields } from './ConversionFields';
import { toTypedConversion } from './typedConversion';
import { SCALINGS, sumsOfTyped, type TypedScale } from './typedScale';

interface Props {
  questionnaire: Questionnaire;
  scaleId: string;
}

/** How a scale's sum or mean becomes its score. */
export function ScalingFields(props: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TypedScale>();
  const { value: scaling, onChange, error } = useBoundField({ control, name: 'scaling' });

  return (
    <>
      <Field label={t('scoreForms.scaling')} error={error}>
        <Stack $gap="xs" role="radiogroup" aria-label={t('scoreForms.scaling')}>
          {SCALINGS.map((value) => (
            <Choice
              key={value}
              role="radio"
              label={t(`scoreForms.scalings.${value}`)}
              isChosen={value === scaling}
              onPress={() => onChange(value)}
            />
          ))}
        </Stack>
      </Field>
      {scaling === 'formula' && (
        <FieldPair>
          <FormText
            control={control}
            name="times"
            label={t('scoreForms.times')}
            keyboardType={SIGNED_KEYBOARD}
          />
          <FormText
            control={control}
            name="plus"
            label={t('scoreForms.plus')}
            keyboardType={SIGNED_KEYBOARD}
          />
        </FieldPair>
      )}
      {scaling === 'table' && <ScaleTable {...props} />}
    </>
  );
}

/** Its rows follow the members, and each sum that remains keeps its score. */
function ScaleTable({ questionnaire, scaleId }: Props): ReactElement | null {
  const { control, getValues, setValue } = useFormContext<TypedScale>();
  const [memberIds, method, needs, fewest, maySkip, evensPoints, rows] = useWatch({
    control,
    name: ['memberIds', 'method', 'needs', 'fewest', 'maySkip', 'evensPoints', 'conversion'],
  });
  const sums = useMemo(
    () =>
      sumsOfTyped(questionnaire, scaleId, {
        memberIds,
        method,
        needs,
        fewest,
        maySkip,
        evensPoints,
      }) ?? [],
    [questionnaire, scaleId, memberIds, method, needs, fewest, maySkip, evensPoints]
  );

  const fitsSums = rows.map(({ raw }) => raw).join() === sums.join();
  useEffect(() => {
    if (!fitsSums) setValue('conversion', toTypedConversion(sums, getValues('conversion')));
  }, [fitsSums, sums, getValues, setValue]);

  return fitsSums && sums.length > 0 ? <ConversionFields sums={sums} /> : null;
}

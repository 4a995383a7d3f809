import { isVitalSign, typeOfField } from '@mendalong/shared/readings/catalogue';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { watchesAssessment, type TypedRule } from './typedRule';

/** How many breaches running open the alert. Most rules need one, so this is folded away. */
export function RunField(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<TypedRule>();
  const watch = useWatch({ control, name: 'watch' });
  const [isOpen, setOpen] = useState(getValues('inARow') !== '1');

  function open(): void {
    setValue('inARow', '2', { shouldDirty: true });
    setOpen(true);
  }

  if (!isOpen) {
    return (
      <Button small variant="plain" icon="repeat" label={t('ruleForm.waitForRun')} onPress={open} />
    );
  }
  const canBeRepeated = !watchesAssessment(watch) && isVitalSign(typeOfField(watch.field));
  return (
    <FormText
      control={control}
      name="inARow"
      label={t('ruleForm.inARow')}
      hint={t(canBeRepeated ? 'ruleForm.repeatHint' : 'ruleForm.runHint')}
      inputMode="numeric"
    />
  );
}

import { importCaptions } from '@mendalong/shared/rules/importCaptions';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormText, useBoundField } from '#components/ui/formFields.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useChosenFile } from '#store/useChosenFile.ts';
import { AddButton } from '../components/AddButton';
import { FieldPair } from '#components/ui/FieldPair.tsx';
import { RepeatedFields } from './RepeatedFields';
import { toTypedCue, type TypedVideo } from './typedContent';

export function CaptionFields(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, getValues, clearErrors } = useFormContext<TypedVideo>();
  const [refusal, setRefusal] = useState<string>();
  const cues = useFieldArray({ control, name: 'cues' });
  const { error } = useBoundField({ control, name: 'captions' });
  const nameAt = (position: number): string => t('pathwayForms.caption', { number: position + 1 });

  const importFile = useChosenFile({ kind: 'text', limitMegabytes: 1 }, async (file) => {
    const result = importCaptions(await file.readText());
    if ('problem' in result) {
      setRefusal(format.problem(result.problem, result.line));
      return;
    }
    setRefusal(undefined);
    clearErrors('captions');
    cues.replace(result.captions.map(toTypedCue));
  });
  const add = (): void =>
    cues.append({ text: '', start: getValues('cues').at(-1)?.end ?? '0', end: '' });

  return (
    <RepeatedFields
      label={t('pathwayForms.captions')}
      fields={cues.fields}
      nameAt={nameAt}
      inputsAt={(position) => (
        <>
          <FormText
            control={control}
            name={`cues.${position}.text`}
            label={nameAt(position)}
            multiline
          />
          <FieldPair>
            <FormText
              control={control}
              name={`cues.${position}.start`}
              label={t('pathwayForms.fromSecond')}
              inputMode="decimal"
            />
            <FormText
              control={control}
              name={`cues.${position}.end`}
              label={t('pathwayForms.toSecond')}
              inputMode="decimal"
            />
          </FieldPair>
        </>
      )}
      onRemove={cues.remove}
    >
      <AddButton label={t('pathwayForms.addCaption')} onPress={add} />
      <ActionButton
        small
        variant="plain"
        icon="document-text-outline"
        label={t(
          cues.fields.length > 0 ? 'pathwayForms.replaceCaptions' : 'pathwayForms.importCaptions'
        )}
        action={{ ...importFile, failure: importFile.failure ?? refusal ?? error }}
      />
    </RepeatedFields>
  );
}

import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#components/ui/Button.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Spread } from '#components/ui/layout.ts';
import { SIGNED_KEYBOARD } from '#components/ui/signedKeyboard.ts';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { useFormat } from '#localization/useFormat.ts';
import { PasteTableSheet } from '../importing/PasteTableSheet';
import type { TypedConversion } from './typedConversion';

/** A score for each sum, typed or pasted. The form's `conversion` has a row for each, in order. */
export function ConversionFields({ sums }: { sums: number[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const form = useFormContext<{ conversion: TypedConversion }>();
  const [isPasting, setPasting] = useState(false);

  function fillIn(scores: number[]): void {
    scores.forEach((score, position) => {
      form.setValue(`conversion.${position}.score`, String(score), { shouldDirty: true });
    });
    form.clearErrors();
  }

  return (
    <>
      <Button
        variant="tinted"
        icon="clipboard-outline"
        label={t('questionnaireImport.pasteTable')}
        onPress={() => setPasting(true)}
      />
      {isPasting && (
        <PasteTableSheet sums={sums} onRead={fillIn} onClose={() => setPasting(false)} />
      )}
      <Spread style={{ alignItems: 'flex-start' }}>
        {sums.map((raw, position) => (
          <View key={raw} style={{ width: isCramped ? '100%' : '47%' }}>
            <FormText
              control={form.control}
              name={`conversion.${position}.score`}
              label={t('pathwayForms.sum', { sum: format.number(raw) })}
              aria-label={t('pathwayForms.scoreForSum', { sum: format.number(raw) })}
              keyboardType={SIGNED_KEYBOARD}
              returnKeyType="next"
              onSubmitEditing={() => form.setFocus(`conversion.${position + 1}.score`)}
            />
          </View>
        ))}
      </Spread>
    </>
  );
}

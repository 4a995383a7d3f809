import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import { readFineDecimal } from '@mendalong/shared/rules/numbers';
import { possibleSums } from '@mendalong/shared/rules/possibleScores';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '#components/ui/Button.tsx';
import { FormText } from '#components/ui/formFields.tsx';
import { Spread } from '#components/ui/layout.ts';
import { SIGNED_KEYBOARD } from '#components/ui/signedKeyboard.ts';
import { Text } from '#components/ui/Text.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { useFormat } from '#localization/useFormat.ts';
import { ProblemNotes } from '../components/ProblemNotes';
import { editAssessment } from '../edits';
import { PasteTableSheet } from '../importing/PasteTableSheet';
import { DraftForm } from './DraftForm';
import { optionalTypedNumber } from '#components/ui/typedNumbers.ts';

/** A long table can be saved half done. The draft's problems then name the sums that are left. */
const typedConversionSchema = z.object({
  conversion: z
    .array(z.object({ raw: z.number(), score: optionalTypedNumber(readFineDecimal) }))
    .transform((rows) =>
      rows.flatMap(({ raw, score }) => (score === null ? [] : [{ raw, score }]))
    ),
});

type Props = StaticScreenProps<{ draft: Draft; assessment: Assessment }>;

export function ConversionForm({ route }: Props): ReactElement {
  const { draft, assessment } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const sums = possibleSums(assessment.questions);
  const rows = (sums ?? []).map((raw) => ({
    raw,
    score: String(assessment.conversion.find((row) => row.raw === raw)?.score ?? ''),
  }));
  const form = useForm({
    resolver: zodResolver(typedConversionSchema),
    defaultValues: { conversion: rows },
  });

  const [isPasting, setPasting] = useState(false);
  function fillIn(scores: number[]): void {
    scores.forEach((score, position) => {
      form.setValue(`conversion.${position}.score`, String(score), { shouldDirty: true });
    });
    form.clearErrors();
  }

  return (
    <DraftForm
      draft={draft}
      form={form}
      // If the questions allow no table, no rows are shown, and saving must keep the stored one.
      edit={(checked) => editAssessment(assessment, () => (rows.length > 0 ? checked : {}))}
      removal={
        assessment.conversion.length > 0 && {
          kind: 'conversion',
          edit: editAssessment(assessment, () => ({ conversion: [] })),
        }
      }
    >
      <Text ink="secondary">{t('pathwayForms.conversionExplained')}</Text>
      {rows.length === 0 && (
        <ProblemNotes
          problems={[{ problem: sums ? 'conversionWithoutScore' : 'conversionOpenEnded' }]}
        />
      )}
      {rows.length > 0 && (
        <Button
          variant="tinted"
          icon="clipboard-outline"
          label={t('questionnaireImport.pasteTable')}
          onPress={() => setPasting(true)}
        />
      )}
      {isPasting && sums && (
        <PasteTableSheet sums={sums} onRead={fillIn} onClose={() => setPasting(false)} />
      )}
      <Spread style={{ alignItems: 'flex-start' }}>
        {rows.map(({ raw }, position) => (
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
    </DraftForm>
  );
}

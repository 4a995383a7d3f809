import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import { possibleSums } from '@mendalong/shared/rules/possibleScores';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Text } from '#components/ui/Text.tsx';
import { ProblemNotes } from '../components/ProblemNotes';
import { editAssessment } from '../edits';
import { DraftForm } from '../forms/DraftForm';
import { ConversionFields } from './ConversionFields';
import { toTypedConversion, typedConversionSchema } from './typedConversion';

const fieldsSchema = z.object({ conversion: typedConversionSchema });

type Props = StaticScreenProps<{ draft: Draft; assessment: Assessment }>;

/** The total's table. A scale's is in its own form. */
export function ConversionForm({ route }: Props): ReactElement {
  const { draft, assessment } = route.params;
  const { t } = useTranslation();
  const sums = possibleSums(assessment.questions);
  const form = useForm({
    resolver: zodResolver(fieldsSchema),
    defaultValues: { conversion: toTypedConversion(sums, assessment.conversion) },
  });

  return (
    <DraftForm
      draft={draft}
      form={form}
      // If the questions allow no table, no rows are shown, and saving must keep the stored one.
      edit={(checked) => editAssessment(assessment, () => (sums?.length ? checked : {}))}
      removal={
        assessment.conversion.length > 0 && {
          kind: 'conversion',
          edit: editAssessment(assessment, () => ({ conversion: [] })),
        }
      }
    >
      <Text ink="secondary">{t('pathwayForms.conversionExplained')}</Text>
      {sums?.length ? (
        <ConversionFields sums={sums} />
      ) : (
        <ProblemNotes
          problems={[{ problem: sums ? 'conversionWithoutScore' : 'conversionOpenEnded' }]}
        />
      )}
    </DraftForm>
  );
}

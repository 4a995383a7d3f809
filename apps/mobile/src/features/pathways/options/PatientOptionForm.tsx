import { zodResolver } from '@hookform/resolvers/zod';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import {
  patientOptionSchema,
  type PatientOption,
} from '@mendalong/shared/contracts/patientOptions';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '#components/ui/formFields.tsx';
import { isListed, removeItem, saveItem } from '../edits';
import { DraftForm } from '../forms/DraftForm';

type Props = StaticScreenProps<{ draft: Draft; option: PatientOption }>;

export function PatientOptionForm({ route }: Props): ReactElement {
  const { draft, option } = route.params;
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(patientOptionSchema), defaultValues: option });
  const isSaved = isListed(draft.definition.options ?? [], option);

  return (
    <DraftForm
      draft={draft}
      itemId={option.id}
      form={form}
      edit={(checked) => saveItem('options', checked)}
      removal={isSaved && { kind: 'option', edit: removeItem('options', option.id) }}
    >
      <FormText
        control={form.control}
        name="label"
        label={t('pathwayOptions.optionLabel')}
        hint={t('pathwayOptions.optionLabelHint')}
      />
    </DraftForm>
  );
}

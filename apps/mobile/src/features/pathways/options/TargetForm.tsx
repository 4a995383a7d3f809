import { zodResolver } from '@hookform/resolvers/zod';
import { readingFieldSchema } from '@mendalong/shared/contracts/alertRules';
import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Target } from '@mendalong/shared/contracts/pathways';
import { unitOf } from '@mendalong/shared/readings/units';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect, FormText } from '#components/ui/formFields.tsx';
import { useProfile } from '#store/hooks.ts';
import { isListed, removeItem, saveItem } from '../edits';
import { DraftForm } from '../forms/DraftForm';
import { toTypedTarget, typedTargetSchema } from './typedTarget';

type Props = StaticScreenProps<{ draft: Draft; target: Target }>;

export function TargetForm({ route }: Props): ReactElement {
  const { draft, target } = route.params;
  const { t } = useTranslation();
  const { user } = useProfile();
  const form = useForm({
    resolver: zodResolver(typedTargetSchema(target, draft.definition, user)),
    defaultValues: toTypedTarget(target, user),
  });
  const { control } = form;
  const unit = unitOf(useWatch({ control, name: 'field' }), user);
  const isSaved = isListed(draft.definition.targets ?? [], target);

  return (
    <DraftForm
      draft={draft}
      itemId={target.id}
      form={form}
      edit={(checked) => saveItem('targets', checked)}
      removal={isSaved && { kind: 'target', edit: removeItem('targets', target.id) }}
    >
      <FormText
        control={control}
        name="label"
        label={t('pathwayOptions.targetLabel')}
        hint={t('pathwayOptions.targetLabelHint')}
      />
      <FormSelect
        control={control}
        name="field"
        label={t('pathwayForms.reading')}
        options={readingFieldSchema.options.map((value) => ({
          value,
          label: t(`readings.field.${value}`),
        }))}
      />
      <FormText
        control={control}
        name="defaultValue"
        label={t('pathwayOptions.default', { unit: t(`readings.unit.${unit}`) })}
        hint={t('pathwayOptions.defaultHint')}
        inputMode="decimal"
      />
    </DraftForm>
  );
}

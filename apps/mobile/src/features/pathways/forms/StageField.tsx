import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect } from '#components/ui/formFields.tsx';

export function StageField({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ stageId: string }>();
  const options = draft.definition.stages.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormSelect
      control={control}
      name="stageId"
      label={t('pathways.kind.stage')}
      options={options}
    />
  );
}

import type { PathwayNaming } from '@mendalong/shared/contracts/drafts';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '#components/ui/formFields.tsx';

export function NamingFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PathwayNaming>();
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('pathwayForms.pathwayName')}
        hint={t('pathwayForms.pathwayNameHint')}
      />
      <FormText control={control} name="treatment" label={t('pathwayForms.treatment')} />
    </>
  );
}

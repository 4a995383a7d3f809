import { languageSchema, type Language } from '@mendalong/shared/text/language';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips } from '#components/ui/formFields.tsx';

export function LanguageField({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ language: Language }>();
  return (
    <FormChips
      control={control}
      name="language"
      label={label}
      options={languageSchema.options.map((value) => ({
        value,
        label: t(`enrol.languages.${value}`),
      }))}
    />
  );
}

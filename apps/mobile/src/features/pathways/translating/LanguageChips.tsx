import { languageSchema, type Language } from '@mendalong/shared/text/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, type ChipsProps } from '#components/ui/Chips.tsx';
import { Field } from '#components/ui/Field.tsx';

export function LanguageChips(props: Omit<ChipsProps<Language>, 'options'>): ReactElement {
  const { t } = useTranslation();
  const options = languageSchema.options.map((value) => ({
    value,
    label: t(`enrol.languages.${value}`),
  }));
  return (
    <Field label={props.label}>
      <Chips {...props} options={options} />
    </Field>
  );
}

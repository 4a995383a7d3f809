import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TYPICAL_BIRTH_DATE } from '#components/ui/DateField.tsx';
import { FormDate, FormName, FormText } from '#components/ui/formFields.tsx';

export function IdentityFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Pick<EnrolRequest, 'name' | 'dateOfBirth' | 'recordNumber'>>();
  return (
    <>
      <FormName control={control} name="name" label={t('enrol.name')} />
      <FormDate
        control={control}
        name="dateOfBirth"
        label={t('enrol.dateOfBirth')}
        opensAt={TYPICAL_BIRTH_DATE}
      />
      <FormText
        control={control}
        name="recordNumber"
        label={t('enrol.recordNumber')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}

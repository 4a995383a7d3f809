import { zodResolver } from '@hookform/resolvers/zod';
import { colorChangeSchema, colorSchema } from '@mendalong/shared/contracts/providerSettings';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Field } from '#components/ui/Field.tsx';
import { useBoundField } from '#components/ui/formFields.tsx';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { TextField } from '#components/ui/TextField.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { saveColor } from '#services/api/providerSettings.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { ColorPreview } from '../components/ColorPreview';
import { Swatches } from '../components/Swatches';
import { useProviderSaved } from '../useProviderSaved';

export function ProviderColorScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { primaryColor } = useProfile().provider;
  const { isLeaving, leave } = useLeaving();
  const onSaved = useProviderSaved();

  const form = useForm({
    resolver: zodResolver(colorChangeSchema),
    defaultValues: { primaryColor },
  });
  useKeptTyping(form, 'provider colour');
  const { value, onChange, error } = useBoundField({ control: form.control, name: 'primaryColor' });
  const submit = useSubmit(form, async (change) => {
    onSaved(await saveColor(api, change.primaryColor));
    leave();
  });

  const typedColor = colorSchema.safeParse(value).data;
  return (
    <Screen>
      <ColorPreview color={typedColor ?? primaryColor} />
      <Field label={t('provider.chooseColor')}>
        <Swatches value={typedColor} onChange={onChange} />
      </Field>
      <TextField
        label={t('provider.colorCode')}
        hint={t('provider.colorHint')}
        value={value}
        onChange={onChange}
        error={error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <ActionButton label={t('common.save')} action={submit} />
      <LeaveGuard when={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}

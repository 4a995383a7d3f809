import { zodResolver } from '@hookform/resolvers/zod';
import type { Colleague } from '@mendalong/shared/contracts/colleagues';
import type { OpeningHours } from '@mendalong/shared/contracts/openingHours';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormSelect, FormText } from '#components/ui/formFields.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { useProviderSaved } from '#features/clinic/settings/useProviderSaved.ts';
import { openingHoursQuery, saveOpeningHours } from '#services/api/providerSettings.ts';
import { colleaguesQuery } from '#services/api/staff.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useServerData } from '#store/useServerData.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { HoursComparison } from '../components/HoursComparison';
import { HoursEffects } from '../components/HoursEffects';
import { PeriodFields } from '../components/PeriodFields';
import { periodsOf, spansOf, typedHoursSchema } from '../periods';
import { useHoursWording } from '../useHoursWording';

export function OpeningHoursScreen(): ReactElement {
  const hours = useServerData(openingHoursQuery());
  const colleagues = useServerData(colleaguesQuery());

  if (!hours.data) return <PendingScreen source={hours} />;
  if (!colleagues.data) return <PendingScreen source={colleagues} />;
  return <HoursForm saved={hours.data} colleagues={colleagues.data} />;
}

interface FormProps {
  saved: OpeningHours;
  colleagues: Colleague[];
}

function HoursForm({ saved, colleagues }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { api, cache } = useStores();
  const { country } = useProfile().provider;
  const { isLeaving, leave } = useLeaving();
  const { faultOf } = useHoursWording();
  const onSaved = useProviderSaved();

  const form = useForm({
    resolver: zodResolver(typedHoursSchema),
    defaultValues: {
      periods: periodsOf(saved.spans),
      onCallId: saved.onCallId ?? '',
      outOfHoursPhone: saved.outOfHoursPhone && formatPhone(saved.outOfHoursPhone, country),
    },
  });
  useKeptTyping(form, 'opening hours');
  const { control, formState } = form;
  const [periods, onCallId, outOfHoursPhone] = useWatch({
    control,
    name: ['periods', 'onCallId', 'outOfHoursPhone'],
  });
  const fault = faultOf(periods);

  const submit = useSubmit(form, async (typed) => {
    if (fault) return;
    const provider = await saveOpeningHours(api, {
      spans: spansOf(typed.periods),
      onCallId: typed.onCallId || null,
      outOfHoursPhone: typed.outOfHoursPhone,
    }).finally(cache.getState().markStale);
    onSaved(provider);
    leave();
  });
  // The field with the problem is out of sight of the button.
  const hasProblem = fault !== undefined || Object.keys(formState.errors).length > 0;
  const failure = formState.isSubmitted && hasProblem ? t('common.checkFields') : submit.failure;

  return (
    <Screen>
      <Text ink="secondary">{t('openingHours.intro')}</Text>
      <PeriodFields
        periods={periods}
        fault={fault}
        onChange={(changed) => form.setValue('periods', changed, { shouldDirty: true })}
      />
      <GroupLabel>{t('openingHours.otherTimes')}</GroupLabel>
      <FormSelect
        control={control}
        name="onCallId"
        label={t('openingHours.onCall')}
        options={[
          { value: '', label: t('openingHours.nobody') },
          ...colleagues.map(({ id, name, isAway }) => ({
            value: id,
            label: isAway ? t('openingHours.awayColleague', { name }) : name,
          })),
        ]}
      />
      <FormText
        control={control}
        name="outOfHoursPhone"
        label={t('openingHours.phone')}
        hint={t('openingHours.phoneHint')}
        inputMode="tel"
      />
      <HoursEffects
        hasHours={periods.length > 0}
        onCall={colleagues.find(({ id }) => id === onCallId)}
        otherPhone={outOfHoursPhone.trim()}
      />
      {periods.length > 0 && <HoursComparison periods={periods} />}
      <ActionButton label={t('common.save')} action={{ ...submit, failure }} />
      <LeaveGuard when={formState.isDirty && !isLeaving} />
    </Screen>
  );
}

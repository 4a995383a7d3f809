import { zodResolver } from '@hookform/resolvers/zod';
import {
  newPathwayRequestSchema,
  starterSchema,
  type Draft,
  type Starter,
} from '@mendalong/shared/contracts/drafts';
import { StackActions, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Choice } from '#components/ui/Choice.tsx';
import { Field } from '#components/ui/Field.tsx';
import { Stack } from '#components/ui/layout.ts';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import { createPathway, duplicatePathway } from '#services/api/drafts.ts';
import { useStores } from '#store/hooks.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useSubmit } from '#store/useSubmit.ts';
import { NamingFields } from '../forms/NamingFields';

export function NewPathwayScreen({ route }: StaticScreenProps<{ copyOf?: Draft }>): ReactElement {
  const { copyOf } = route.params;
  const { t } = useTranslation();
  const { isLeaving, leave } = useLeaving();
  const { api, device } = useStores();
  const [clientId] = useState(() => device.crypto.newId());

  const form = useForm({
    resolver: zodResolver(newPathwayRequestSchema),
    defaultValues: {
      clientId,
      starter: 'blank',
      name: copyOf ? t('pathways.copyName', { name: copyOf.name }) : '',
      treatment: copyOf?.treatment ?? '',
    },
  });
  useKeptTyping(form, 'new pathway');
  const chosen = useWatch({ control: form.control, name: 'starter' });
  const { dirtyFields } = form.formState;

  function choose(starter: Starter): void {
    form.setValue('starter', starter);
    for (const field of ['name', 'treatment'] as const) {
      const suggestion = starter === 'blank' ? '' : t(`pathways.starters.${starter}.${field}`);
      if (!dirtyFields[field]) form.resetField(field, { defaultValue: suggestion });
    }
  }

  const submit = useSubmit(form, async (request) => {
    const created = await (copyOf
      ? duplicatePathway(api, copyOf, request)
      : createPathway(api, request));
    leave(StackActions.replace('PathwayEditor', created));
  });

  return (
    <Screen footer={<ActionButton label={t('pathways.create')} action={submit} />}>
      {!copyOf && (
        <Field label={t('pathways.startFrom')}>
          <Stack $gap="xs" role="radiogroup" aria-label={t('pathways.startFrom')}>
            {starterSchema.options.map((starter) => (
              <Choice
                key={starter}
                role="radio"
                label={t(`pathways.starters.${starter}.name`)}
                caption={t(`pathways.starters.${starter}.about`)}
                isChosen={starter === chosen}
                onPress={() => choose(starter)}
              />
            ))}
          </Stack>
        </Field>
      )}
      <FormProvider {...form}>
        <NamingFields />
      </FormProvider>
      <LeaveGuard when={Boolean(dirtyFields.name || dirtyFields.treatment) && !isLeaving} />
    </Screen>
  );
}

import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { onlyForSchema, type OnlyFor } from '@mendalong/shared/contracts/patientOptions';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Chips } from '#components/ui/Chips.tsx';
import { Choice } from '#components/ui/Choice.tsx';
import { Field } from '#components/ui/Field.tsx';
import { Fold } from '#components/ui/Fold.tsx';
import { useOnlyForWording } from './useOnlyForWording';

/** Keeps an item to some patients. It is not shown until the pathway has an option. */
export function OnlyForField({
  definition,
}: {
  definition: PathwayDefinition;
}): ReactElement | null {
  const { t } = useTranslation();
  const describe = useOnlyForWording(definition);
  // A controller would put the opened value back in place of `undefined`, which here means everyone.
  const { control, setValue } = useFormContext<{ onlyFor?: OnlyFor }>();
  const onlyFor = useWatch({ control, name: 'onlyFor' });
  const change = (changed: OnlyFor | undefined): void =>
    setValue('onlyFor', changed, { shouldDirty: true });

  const { options = [] } = definition;
  if (options.length === 0 && !onlyFor) return null;
  const isTicked = (id: string): boolean => onlyFor?.optionIds.includes(id) ?? false;

  function toggle(pressedId: string): void {
    const optionIds = options
      .map(({ id }) => id)
      .filter((id) => (id === pressedId ? !isTicked(id) : isTicked(id)));
    change(optionIds.length > 0 ? { match: onlyFor?.match ?? 'any', optionIds } : undefined);
  }

  return (
    <Fold
      title={t('pathwayOptions.onlyFor')}
      caption={onlyFor ? describe(onlyFor) : t('pathwayOptions.everyone')}
    >
      {options.map(({ id, label }) => (
        <Choice
          key={id}
          role="checkbox"
          label={label}
          isChosen={isTicked(id)}
          onPress={() => toggle(id)}
        />
      ))}
      {onlyFor && (
        <>
          <Field label={t('pathwayOptions.match')} hint={t('pathwayOptions.unanswered')}>
            <Chips
              label={t('pathwayOptions.match')}
              options={onlyForSchema.shape.match.options.map((value) => ({
                value,
                label: t(`pathwayOptions.matches.${value}`),
              }))}
              value={onlyFor.match}
              onChange={(match) => change({ ...onlyFor, match })}
            />
          </Field>
          <Button
            small
            variant="plain"
            label={t('pathwayOptions.giveToEveryone')}
            onPress={() => change(undefined)}
          />
        </>
      )}
    </Fold>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { problem } from '@mendalong/shared/contracts/fields';
import type { ScoreResult } from '@mendalong/shared/contracts/results';
import { readFineDecimal } from '@mendalong/shared/rules/numbers';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { FormChips, FormText } from '#components/ui/formFields.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useToast } from '#components/ui/Toast.tsx';
import { typedNumber } from '#components/ui/typedNumbers.ts';
import { setMeaningfulChange } from '#services/api/results.ts';
import { useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useKeptTyping } from '#store/useKeptTyping.ts';
import { useSubmit } from '#store/useSubmit.ts';

const formSchema = z.object({
  direction: z.enum(['rise', 'fall']),
  size: typedNumber(readFineDecimal).refine((size) => size > 0, problem('changeNotAboveZero')),
});

interface Props {
  pathwayId: string;
  assessmentId: string;
  score: ScoreResult;
  onChanged: () => Promise<void>;
  onClose: () => void;
}

export function MeaningfulChangeSheet({
  pathwayId,
  assessmentId,
  score,
  onChanged,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const showToast = useToast();
  const { scaleId, name, isHigherBetter, meaningfulChange } = score;
  const isFall = meaningfulChange === null ? isHigherBetter === false : meaningfulChange < 0;

  async function save(change: number | null): Promise<void> {
    await setMeaningfulChange(api, pathwayId, { assessmentId, scaleId, change });
    await onChanged();
    showToast(t(change === null ? 'results.meaningful.removed' : 'results.meaningful.saved'));
    onClose();
  }

  const form = useForm<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      direction: isFall ? 'fall' : 'rise',
      size: meaningfulChange === null ? '' : String(Math.abs(meaningfulChange)),
    },
  });
  useKeptTyping(form, `meaningful change of ${pathwayId} ${scaleId ?? assessmentId}`);
  const submit = useSubmit(form, ({ direction, size }) =>
    save(direction === 'fall' ? -size : size)
  );
  const remove = useAction(() => save(null));

  return (
    <Sheet
      title={t('results.meaningful.title')}
      holdsInput={form.formState.isDirty}
      onClose={onClose}
    >
      <Text ink="secondary">{t('results.meaningful.intro', { name })}</Text>
      <FormChips
        control={form.control}
        name="direction"
        label={t('results.meaningful.direction')}
        options={formSchema.shape.direction.options.map((value) => ({
          value,
          label: t(`results.meaningful.${value}`),
        }))}
      />
      <FormText
        control={form.control}
        name="size"
        label={t('results.meaningful.size')}
        inputMode="decimal"
      />
      <ActionButton label={t('common.save')} action={submit} />
      {meaningfulChange !== null && (
        <ActionButton
          variant="plain"
          tone="error"
          label={t('results.meaningful.remove')}
          action={remove}
        />
      )}
    </Sheet>
  );
}

import {
  dateOrderSchema,
  type DateOrder,
  type RosterPreview,
  type RosterPreviewRequest,
} from '@mendalong/shared/contracts/rosters';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Choice } from '#components/ui/Choice.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Screen } from '#components/ui/Screen.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useAction } from '#store/useAction.ts';
import { useRosterImport } from '../useRosterImport';
import { StepHeading } from './StepHeading';

interface Props {
  roster: RosterPreviewRequest;
  question: NonNullable<RosterPreview['dateQuestion']>;
}

export function DateOrderStep({ roster, question }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { preview, setRoster } = useRosterImport();
  const [chosen, setChosen] = useState<DateOrder>();
  const check = useAction(() => preview(chosen));
  const title = t('roster.dateTitle', { written: question.written });

  return (
    <Screen
      footer={<ActionButton label={t('common.continue')} disabled={!chosen} action={check} />}
    >
      <StepHeading title={title} body={t('roster.dateBody')} />
      <Stack $gap="xs" role="radiogroup" aria-label={title}>
        {dateOrderSchema.options.map((order) => (
          <Choice
            key={order}
            role="radio"
            label={format.date(order === 'day_first' ? question.dayFirst : question.monthFirst)}
            caption={t(`roster.dateOrders.${order}`)}
            isChosen={order === chosen}
            onPress={() => setChosen(order)}
          />
        ))}
      </Stack>
      <Button variant="plain" label={t('roster.backToColumns')} onPress={() => setRoster(roster)} />
    </Screen>
  );
}

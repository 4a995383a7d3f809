import type { PlanPreview } from '@mendalong/shared/contracts/planChanges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useFormat } from '#localization/useFormat.ts';

/** What a new start does to the tasks that count from the procedure's time. */
export function MovedTasks({ preview }: { preview: PlanPreview }): ReactElement {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { moves = [], leftInPast = [] } = preview;
  return (
    <>
      {leftInPast.length > 0 && (
        <Notice
          tone="warning"
          message={t('ownPlan.leftInPast', { titles: leftInPast.join(', ') })}
        />
      )}
      {moves.length > 0 && (
        <Stack $gap="xxs">
          <GroupLabel>{t('ownPlan.moves')}</GroupLabel>
          {moves.map(({ templateId, slot, title, from, to }) => (
            <Row
              key={`${templateId}/${slot}`}
              icon="time-outline"
              title={title}
              caption={
                from
                  ? t('ownPlan.movedFrom', { from: dateTime(from), to: dateTime(to) })
                  : dateTime(to)
              }
            />
          ))}
        </Stack>
      )}
    </>
  );
}

import type { AsNeededTask, TaskUse } from '@mendalong/shared/contracts/asNeeded';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { describeTiming } from '@mendalong/shared/text/timingWords';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { wordsFor } from '../taskWords';
import { iconOfKind } from '../useTaskStatus';
import { useAsNeededWords } from './useAsNeededWords';

const USES_SHOWN = 4;

interface Props {
  task: AsNeededTask;
  /** Latest first. A preview has none, and so needs no `nowMs`. */
  uses?: TaskUse[];
  nowMs?: number;
  /** Left out to hide the Undo buttons. */
  onUndo?: (use: TaskUse) => void;
  /** The buttons. */
  children?: ReactNode;
}

/** Needs no space and no outbox, so the preview of a draft pathway draws the same card. */
export function AsNeededCardView({
  task,
  uses = [],
  nowMs = 0,
  onUndo,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useAsNeededWords(nowMs);
  const [isUnfolded, setUnfolded] = useState(false);
  const wait = words.wait(task, uses);
  const recent = uses.filter(
    ({ usedAt }, position) => position === 0 || Date.parse(usedAt) > nowMs - DAY_MS
  );
  const shown = isUnfolded ? recent : recent.slice(0, USES_SHOWN);

  return (
    <Card>
      <Row
        icon={iconOfKind(task)}
        tone="accent"
        title={task.title}
        caption={describeTiming({ frequency: 'as_needed', limits: task.limits }, format)}
      />
      {task.instructions !== '' && <Text>{task.instructions}</Text>}
      {wait !== undefined && <Notice tone="warning" message={wait} />}
      {children}
      {shown.length > 0 && (
        <Stack $gap="xs">
          <GroupLabel>{t(`asNeeded.${wordsFor(task)}.recent`)}</GroupLabel>
          {shown.map((use) => (
            <Row
              key={use.id}
              title={words.when(use)}
              caption={use.author?.name ?? t('updates.formerMember')}
              trailing={
                onUndo && (
                  <Button
                    small
                    variant="plain"
                    label={t('task.undo')}
                    spokenLabel={t('asNeeded.undoOne', {
                      title: task.title,
                      when: words.when(use),
                    })}
                    onPress={() => onUndo(use)}
                  />
                )
              }
            />
          ))}
        </Stack>
      )}
      {shown.length < recent.length && (
        <Button
          small
          variant="plain"
          label={t('asNeeded.showAll', { total: recent.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Card>
  );
}

import type { AsNeededTask, TaskUse } from '@mendalong/shared/contracts/asNeeded';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { describeTiming } from '@mendalong/shared/text/timingWords';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Icon } from '#components/ui/Icon.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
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

/**
 * One line, which opens to the dose, the buttons and the latest uses. It needs no space and no outbox,
 * so the preview of a draft pathway draws the same row.
 */
export function AsNeededRowView({
  task,
  uses = [],
  nowMs = 0,
  onUndo,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useAsNeededWords(nowMs);
  const [isOpen, setOpen] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const wait = words.wait(task, uses);
  const recent = uses.filter(
    ({ usedAt }, position) => position === 0 || Date.parse(usedAt) > nowMs - DAY_MS
  );
  const shown = showsAll ? recent : recent.slice(0, USES_SHOWN);

  const limits = describeTiming({ frequency: 'as_needed', limits: task.limits }, format);
  const [last] = uses;
  const lastUse = last && t(`asNeeded.${wordsFor(task)}.last`, { when: words.when(last) });

  const heading = (
    <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
      <Row
        icon={iconOfKind(task)}
        title={task.title}
        caption={wait === undefined ? (lastUse ?? limits) : undefined}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} ink="caption" size={20} />}
      >
        {wait !== undefined && (
          <Text variant="label" ink="warning">
            {wait}
          </Text>
        )}
      </Row>
    </Touchable>
  );
  if (!isOpen) return heading;

  return (
    <Stack>
      {heading}
      {task.instructions !== '' && <Text>{task.instructions}</Text>}
      {last && (
        <Text variant="small" ink="secondary">
          {limits}
        </Text>
      )}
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
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
}

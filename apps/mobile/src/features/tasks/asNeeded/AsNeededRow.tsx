import type { AsNeededTask, TaskUse } from '@mendalong/shared/contracts/asNeeded';
import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import { wouldPassLimits } from '@mendalong/shared/rules/taskUses';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTENT_ICONS } from '#components/contentIcons.ts';
import { Button } from '#components/ui/Button.tsx';
import { ButtonRow } from '#components/ui/ButtonRow.tsx';
import { ConfirmSheet } from '#components/ui/ConfirmSheet.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useCanMakeEntries, useConnection } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { wordsFor } from '../taskWords';
import { AsNeededRowView } from './AsNeededRowView';
import { EarlierUseSheet } from './EarlierUseSheet';
import { useAsNeededWords } from './useAsNeededWords';
import { useTaskUses } from './useTaskUses';

type Question = { about: 'tooSoon' | 'again' | 'earlier' } | { about: 'undo'; use: TaskUse };

export function AsNeededRow({ task }: { task: AsNeededTask }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRecord = useCanMakeEntries();
  const now = useConnection((connection) => connection.now);
  const nowMs = useConnection((connection) => connection.lastTick);
  const words = useAsNeededWords(nowMs);
  const { uses, record, undo } = useTaskUses(task);
  const [question, setQuestion] = useState<Question>();
  const close = (): void => setQuestion(undefined);
  const confirm = useAction((change: () => Promise<void>) => change().then(close));
  const wording = wordsFor(task);

  const recordNow = useAction(async () => {
    const isRepeat = uses.some(({ usedAt }) => now() - Date.parse(usedAt) < MINUTE_MS);
    if (isRepeat) setQuestion({ about: 'again' });
    else if (wouldPassLimits(task.limits, uses, new Date(now()).toISOString())) {
      setQuestion({ about: 'tooSoon' });
    } else await record();
  });
  const { content } = task;
  const wait = words.wait(task, uses);

  return (
    <>
      <AsNeededRowView
        task={task}
        uses={uses}
        nowMs={nowMs}
        onUndo={canRecord ? (use) => setQuestion({ about: 'undo', use }) : undefined}
      >
        {content && (
          <Row
            icon={CONTENT_ICONS[content.kind]}
            title={content.title}
            caption={content.repetitions || t(`library.kind.${content.kind}`)}
            onPress={() =>
              navigation.navigate('LibraryItem', { itemId: content.id, kind: content.kind })
            }
          />
        )}
        <FailureNotice failure={recordNow.failure} />
        {canRecord && (
          <ButtonRow>
            <Button
              small
              icon="checkmark"
              variant="tinted"
              label={t(`asNeeded.${wording}.now`)}
              spokenLabel={`${t(`asNeeded.${wording}.now`)}: ${task.title}`}
              onPress={recordNow.run}
            />
            <Button
              small
              variant="tinted"
              label={t(`asNeeded.${wording}.earlier`)}
              spokenLabel={`${t(`asNeeded.${wording}.earlier`)}: ${task.title}`}
              onPress={() => setQuestion({ about: 'earlier' })}
            />
          </ButtonRow>
        )}
      </AsNeededRowView>
      {(question?.about === 'tooSoon' || question?.about === 'again') && (
        <ConfirmSheet
          title={t(`asNeeded.${question.about}Title`)}
          body={wait ? `${wait}. ${t(`asNeeded.${wording}.warning`)}` : t('asNeeded.againBody')}
          confirmLabel={t('asNeeded.recordAnyway')}
          tone={wait ? undefined : 'accent'}
          action={{ ...confirm, run: () => confirm.run(record) }}
          onClose={close}
        />
      )}
      {question?.about === 'earlier' && (
        <EarlierUseSheet task={task} uses={uses} record={record} onClose={close} />
      )}
      {question?.about === 'undo' && (
        <ConfirmSheet
          title={t('asNeeded.undoTitle')}
          body={t('asNeeded.undoBody', { title: task.title, when: words.when(question.use) })}
          confirmLabel={t('asNeeded.confirmUndo')}
          action={{ ...confirm, run: () => confirm.run(() => undo(question.use)) }}
          onClose={close}
        />
      )}
    </>
  );
}

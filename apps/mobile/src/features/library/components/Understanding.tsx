import type { ContentQuestion, LibraryItem } from '@mendalong/shared/contracts/library';
import { isUnanswered } from '@mendalong/shared/rules/library';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useUnsentEntry } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useMark } from '../useMark';
import { AskSheet } from './AskSheet';
import { QuestionAndAnswer } from './QuestionAndAnswer';

interface Props {
  item: LibraryItem;
  /** A later edition has arrived. A question that is being typed can still be sent. */
  isOutdated: boolean;
}

export function Understanding({ item, isOutdated }: Props): ReactElement {
  const { t } = useTranslation();
  const mark = useMark(item);
  const understand = useAction(() => mark('understood'));
  const [isAsking, setAsking] = useState(false);

  return (
    <Card>
      <Stack $gap="xxs">
        <Text variant="subheading">{t('library.isItClear')}</Text>
        <Text variant="small" ink="secondary">
          {t('library.isItClearHint')}
        </Text>
      </Stack>
      {item.questions.filter(isUnanswered).map((question) => (
        <WaitingQuestion key={question.id} question={question} />
      ))}
      {item.isUnderstood && <Notice tone="success" message={t('library.understoodNotice')} />}
      {!item.isUnderstood && !isOutdated && (
        <ActionButton
          variant={item.kind === 'article' ? 'filled' : 'tinted'}
          icon="checkmark-done"
          label={t('library.understand')}
          action={understand}
        />
      )}
      <Button
        variant="tinted"
        icon="help-circle-outline"
        label={t('library.ask')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <AskSheet item={item} onClose={() => setAsking(false)} />}
    </Card>
  );
}

function WaitingQuestion({ question }: { question: ContentQuestion }): ReactElement {
  const { t } = useTranslation();
  const isUnsent = useUnsentEntry(question.id) !== undefined;
  return (
    <QuestionAndAnswer question={question}>
      <Text variant="label" ink={isUnsent ? 'warning' : 'success'} aria-live="polite">
        {t(isUnsent ? 'library.questionUnsent' : 'library.questionWaiting')}
      </Text>
    </QuestionAndAnswer>
  );
}

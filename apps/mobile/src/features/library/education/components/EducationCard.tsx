import type {
  ContentQuestion,
  ContentStatus,
  ContentWording,
  EducationItem,
} from '@mendalong/shared/contracts/library';
import { isUnanswered } from '@mendalong/shared/rules/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTENT_ICONS } from '#components/contentIcons.ts';
import { Badge } from '#components/ui/Badge.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import type { IconName } from '#components/ui/Icon.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { useOpenSheet } from '#components/ui/SheetHost.tsx';
import { Text } from '#components/ui/Text.tsx';
import { QuestionAndAnswer } from '#features/library/components/QuestionAndAnswer.tsx';
import { useFormat } from '#localization/useFormat.ts';
import type { Tone } from '#theme/theme.ts';
import { AnswerQuestionSheet } from './AnswerQuestionSheet';
import { WordingAsRead } from './WordingAsRead';

const LOOKS: Record<ContentStatus, { icon: IconName; tone: Tone }> = {
  not_opened: { icon: 'eye-off-outline', tone: 'neutral' },
  opened: { icon: 'eye-outline', tone: 'info' },
  understood: { icon: 'checkmark-done', tone: 'success' },
  question: { icon: 'help-circle-outline', tone: 'warning' },
};

interface Props {
  enrolmentId: string;
  item: EducationItem;
}

export function EducationCard({ enrolmentId, item }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openSheet = useOpenSheet();
  // A question waits for staff even after the patient has marked the item as understood.
  const status = item.questions.some(isUnanswered) ? 'question' : item.status;

  function read(wording: ContentWording): void {
    openSheet((close) => (
      <Sheet title={wording.title} onClose={close}>
        <WordingAsRead wording={wording} />
      </Sheet>
    ));
  }

  function answer(question: ContentQuestion): void {
    const asked = { enrolmentId, item, question };
    openSheet((close) => <AnswerQuestionSheet {...asked} onClose={close} />);
  }

  return (
    <Card>
      <Row
        icon={CONTENT_ICONS[item.kind]}
        title={item.title}
        caption={t('education.released', { date: format.date(item.releasedOn) })}
        onPress={() => read(item)}
      >
        {!item.isInLibrary && (
          <Text variant="small" ink="secondary">
            {t('education.left')}
          </Text>
        )}
      </Row>
      <Wrap $gap="xs">
        <Badge {...LOOKS[status]} label={t(`education.status.${status}`)} />
        {item.statusChangedAt !== null && status !== 'question' && (
          <Text variant="small" ink="secondary">
            {format.dateTime(item.statusChangedAt)}
          </Text>
        )}
      </Wrap>
      {item.openedByCarers.length > 0 && (
        <Text variant="small" ink="secondary">
          {t('education.openedByCarers', { names: item.openedByCarers.join(', ') })}
        </Text>
      )}
      {item.earlierEditions.map((earlier) => (
        <Row
          key={earlier.edition}
          icon="time-outline"
          tone="neutral"
          title={t(`education.earlier.${earlier.status}`)}
          caption={format.dateTime(earlier.statusChangedAt)}
          onPress={() => read(earlier)}
        />
      ))}
      {item.questions.map((question) => (
        <QuestionAndAnswer key={question.id} question={question}>
          {isUnanswered(question) && (
            <Button small label={t('education.answer')} onPress={() => answer(question)} />
          )}
        </QuestionAndAnswer>
      ))}
    </Card>
  );
}

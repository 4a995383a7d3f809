import type { PendingAssessment } from '@mendalong/shared/contracts/responses';
import { askedQuestions } from '@mendalong/shared/rules/conditions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/ui/Badge.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Stack, Wrap } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { TimePointLine } from '../assessments/components/TimePointLine';

interface Props {
  assessment: PendingAssessment;
  isLead: boolean;
  isStarted?: boolean;
  /** Left out for a reader who may not answer. */
  onOpen?: () => void;
}

export function AssessmentRow({ assessment, isLead, isStarted, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const count = askedQuestions(assessment.questions, {}).length;
  return (
    <Stack $gap="xs">
      <Row
        icon="clipboard-outline"
        title={assessment.title}
        caption={t('today.questions', { count })}
        onPress={onOpen}
      >
        {assessment.timePoint && <TimePointLine timePoint={assessment.timePoint} />}
        {isStarted && !isLead && (
          <Wrap>
            <Badge tone="accent" icon="play" label={t('assessment.continue')} />
          </Wrap>
        )}
      </Row>
      {isLead && onOpen && (
        <Button label={t(isStarted ? 'assessment.continue' : 'today.answer')} onPress={onOpen} />
      )}
    </Stack>
  );
}

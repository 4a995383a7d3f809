import type { QuestionnaireResult } from '@mendalong/shared/contracts/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useProfile } from '#store/hooks.ts';
import { ShareFigure } from './Figure';
import { MeaningfulChangeButton } from './MeaningfulChangeButton';
import { ScoreCard } from './ScoreCard';

interface Props {
  pathwayId: string;
  questionnaire: QuestionnaireResult;
  onChanged: () => Promise<void>;
}

export function QuestionnaireFigures({ pathwayId, questionnaire, onChanged }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { assessmentId, title, timePoints, scores } = questionnaire;

  return (
    <Stack>
      <RowGroup label={title}>
        {timePoints.map(({ id, name, answered, stillOpen }) => (
          <ShareFigure
            key={id}
            label={t('results.answered', { name })}
            share={answered}
            among="asked"
            note={stillOpen > 0 ? t('results.stillOpen', { count: stillOpen }) : undefined}
          />
        ))}
      </RowGroup>
      {scores
        .filter(({ changes }) => changes.length > 0)
        .map((score) => (
          <ScoreCard key={score.scaleId ?? 'total'} score={score} timePoints={timePoints}>
            {user.role === 'admin' && (
              <MeaningfulChangeButton
                pathwayId={pathwayId}
                assessmentId={assessmentId}
                score={score}
                onChanged={onChanged}
              />
            )}
          </ScoreCard>
        ))}
    </Stack>
  );
}

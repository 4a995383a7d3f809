import type { JourneyStage, Standing } from '@mendalong/shared/rules/journey';
import { describeSpan } from '@mendalong/shared/text/episodeWords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { IconName } from '#components/ui/Icon.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import type { Tone } from '#theme/theme.ts';

const LOOKS: Record<Standing, { icon: IconName; tone: Tone }> = {
  beforeJoining: { icon: 'remove-outline', tone: 'neutral' },
  skipped: { icon: 'play-skip-forward-outline', tone: 'neutral' },
  paused: { icon: 'pause-outline', tone: 'neutral' },
  completed: { icon: 'checkmark', tone: 'success' },
  current: { icon: 'location', tone: 'accent' },
  ahead: { icon: 'flag-outline', tone: 'neutral' },
};

interface Props {
  step: JourneyStage;
  /** Null while it is for staff to say when the patient moves on. */
  plannedStart: string | null;
}

export function JourneyRow({ step, plannedStart }: Props): ReactElement {
  const { stage, standing, spans } = step;
  const { t } = useTranslation();
  const format = useFormat();

  function dates(): string[] {
    if (standing !== 'ahead') return spans.map((span) => describeSpan(span, format));
    return plannedStart ? [t('today.stageFrom', { date: format.date(plannedStart) })] : [];
  }

  const row = (
    <Row title={stage.name} caption={t(`today.standing.${standing}`)} {...LOOKS[standing]}>
      {dates().map((line) => (
        <Text key={line} variant="small" ink="secondary">
          {line}
        </Text>
      ))}
    </Row>
  );
  return standing === 'current' ? <Highlight>{row}</Highlight> : row;
}

const Highlight = styled.View`
  margin: 0 ${({ theme }) => -theme.space.xs}px;
  padding: ${({ theme }) => theme.space.xs}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.tones.accent.tint};
`;

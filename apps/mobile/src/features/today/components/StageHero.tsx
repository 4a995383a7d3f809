import type { Stage } from '@mendalong/shared/contracts/pathways';
import type { Day } from '@mendalong/shared/contracts/today';
import { addDays } from '@mendalong/shared/rules/calendar';
import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from '#components/ui/Icon.tsx';
import { Inline, Spread } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { JourneySheet } from './JourneySheet';

interface Props {
  day: Day;
  stages: Stage[];
  startTime?: string | null;
  /** A paused plan shows no day and no stage: its operation may have been put off. */
  isPaused?: boolean;
  /** The day's progress. */
  children?: ReactNode;
}

export function StageHero({
  day,
  stages,
  startTime = null,
  isPaused = false,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isJourneyOpen, setJourneyOpen] = useState(false);
  const startDate = addDays(day.date, 1 - day.stageDay);

  const date = (
    <Text variant="small" ink="onHero">
      {format.weekday(day.date)}
    </Text>
  );

  if (isPaused) {
    return (
      <Hero>
        <Gradient />
        <Content>
          <Text variant="title" ink="onHero">
            {t('today.onHold')}
          </Text>
          {date}
        </Content>
      </Hero>
    );
  }
  return (
    <>
      <Touchable onPress={() => setJourneyOpen(true)}>
        <Hero>
          <Gradient />
          <Content>
            <Line>
              <Text variant="title" ink="onHero">
                {format.stageDay(day.stageDay)}
              </Text>
              <Inline $gap="xxs">
                <Text variant="label" ink="onHero">
                  {t('today.seeJourney')}
                </Text>
                <Icon name="chevron-forward" ink="onHero" size={16} />
              </Inline>
            </Line>
            {day.date < startDate && (
              <Text ink="onHero">{t('today.until', { date: format.weekday(startDate) })}</Text>
            )}
            {startTime !== null && day.date <= startDate && (
              <Text ink="onHero">
                {t('ownPlan.procedureAt', { when: format.clockTime(startTime) })}
              </Text>
            )}
            <Line>
              <Text variant="label" ink="onHero">
                {day.stage.name}
              </Text>
              {date}
            </Line>
            {children}
          </Content>
        </Hero>
      </Touchable>
      {isJourneyOpen && (
        <JourneySheet
          day={day}
          stages={stages}
          startDate={startDate}
          startTime={startTime}
          onClose={() => setJourneyOpen(false)}
        />
      )}
    </>
  );
}

function Gradient(): ReactElement {
  const { colors, hero } = useTheme();
  const [dark, light] = hero;
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={dark} />
          <Stop offset="1" stopColor={light} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
      <Circle cx="92%" cy="8%" r={84} fill={colors.onHero} opacity={0.07} />
      <Circle cx="92%" cy="8%" r={48} fill={colors.onHero} opacity={0.07} />
    </Svg>
  );
}

const Hero = styled.View`
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.sheet}px;
  background-color: ${({ theme }) => theme.hero[1]};
`;

const Content = styled.View`
  gap: 2px;
  padding: ${({ theme: { space } }) => `${space.xs}px ${space.lg}px ${space.sm}px`};
`;

const Line = styled(Spread)`
  row-gap: 0;
`;

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card } from '#components/ui/Card.tsx';
import { Centered } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useAnnouncement } from '#components/ui/useAnnouncement.ts';
import { useIsMotionAllowed } from '#components/ui/useIsMotionAllowed.ts';
import { useLiveTasks } from '#features/tasks/useTask.ts';
import { isDayDone, type DayProps } from '#store/day/dayProgress.ts';
import { useLastNight } from '#store/day/useLastNight.ts';
import { useRecordsOn } from '#store/day/useRecordsOn.ts';
import { useStores } from '#store/hooks.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';
import { Sunrise } from './Sunrise';

/** A day that is finished while the app is open is marked, once Today is in view. */
export function AllSet({ day, askedAt }: DayProps): ReactElement | null {
  const { t } = useTranslation();
  const { haptics } = useStores().device;
  const isFocused = useIsFocused();
  const isMotionAllowed = useIsMotionAllowed();
  const records = useRecordsOn(day.tasks, askedAt);
  const responses = useOwnRecords('response', askedAt);
  const lastNight = useLastNight(day);
  const isNightDone = useLiveTasks(lastNight.tasks, lastNight.askedAt).every(
    ({ state }) => state !== 'due'
  );
  const isDone = isNightDone && isDayDone(day, records, responses);

  const [moment, setMoment] = useState<'past' | 'ahead' | 'now'>('past');
  if (!isDone && moment !== 'ahead') setMoment('ahead');
  if (isDone && isFocused && moment === 'ahead') setMoment('now');
  if (isDone && !isFocused && moment === 'now') setMoment('past');
  const isJustFinished = moment === 'now';

  useAnnouncement(isJustFinished ? t('today.allSet') : undefined);
  useEffect(() => {
    if (isJustFinished) haptics.success();
  }, [isJustFinished, haptics]);

  return isDone ? <AllSetView rises={isJustFinished && isMotionAllowed} /> : null;
}

export function AllSetView({ rises = false }: { rises?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Frame>
      <Sunrise rises={rises} />
      <Words $gap="xxs">
        <Text variant="heading" centered>
          {t('today.allSet')}
        </Text>
        <Text variant="small" ink="secondary" centered>
          {t('today.allSetBody')}
        </Text>
      </Words>
    </Frame>
  );
}

const Frame = styled(Card)`
  gap: 0;
  padding: 0;
  overflow: hidden;
`;

const Words = styled(Centered)`
  padding: ${({ theme: { space } }) => `${space.xxs}px ${space.md}px ${space.lg}px`};
`;

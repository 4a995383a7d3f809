import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button } from '#components/ui/Button.tsx';
import type { IconName } from '#components/ui/Icon.tsx';
import { IconButton } from '#components/ui/IconButton.tsx';
import { Fill, Grow, Inline, Stack, Wrap } from '#components/ui/layout.ts';
import { ProgressBar } from '#components/ui/ProgressBar.tsx';
import { Text } from '#components/ui/Text.tsx';
import type { Playhead } from './usePlayhead';

const SKIP_SECONDS = 10;

const NEXT_ACTION_ICONS: Record<Playhead['state'], IconName> = {
  playing: 'pause',
  paused: 'play',
  ended: 'refresh',
};

interface Props {
  playhead: Playhead;
  isFullScreen: boolean;
  onResize: () => void;
}

/** Always in view, and all buttons: nothing fades away, and nothing has to be dragged. */
export function PlayerControls({ playhead, isFullScreen, onResize }: Props): ReactElement {
  const { t } = useTranslation();
  const { seconds, length, state } = playhead;
  return (
    <Bar $gap="xs">
      <Inline $gap="xs">
        <Text variant="caption" ink="secondary">
          {asClock(seconds)}
        </Text>
        <Fill>
          <ProgressBar label={t('video.played')} fraction={length > 0 ? seconds / length : 0} />
        </Fill>
        <Text variant="caption" ink="secondary">
          {asClock(length)}
        </Text>
      </Inline>
      <Buttons $gap="xxs">
        <IconButton
          repeats
          icon="play-back"
          label={t('video.back', { seconds: SKIP_SECONDS })}
          onPress={() => playhead.skip(-SKIP_SECONDS)}
        />
        <Grow>
          <Button
            small
            variant="tinted"
            icon={NEXT_ACTION_ICONS[state]}
            label={t(`video.nextAction.${state}`)}
            onPress={playhead.playOrPause}
          />
        </Grow>
        <IconButton
          repeats
          icon="play-forward"
          label={t('video.forward', { seconds: SKIP_SECONDS })}
          onPress={() => playhead.skip(SKIP_SECONDS)}
        />
      </Buttons>
      <Button
        small
        variant="plain"
        icon={isFullScreen ? 'contract' : 'expand'}
        label={t(isFullScreen ? 'video.leaveFullScreen' : 'video.fullScreen')}
        onPress={onResize}
      />
    </Bar>
  );
}

/** 75 seconds is 1:15. */
function asClock(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

const Bar = styled(Stack)`
  padding: ${({ theme }) => theme.space.sm}px ${({ theme }) => theme.space.sm}px 0;
`;

const Buttons = styled(Wrap)`
  justify-content: center;
`;

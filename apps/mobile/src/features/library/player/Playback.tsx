import { captionAt, parseCaptions } from '@mendalong/shared/rules/captions';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Text } from '#components/ui/Text.tsx';
import type { VideoSource } from '#services/videoPlayer/videoPlayer.ts';
import { useStores } from '#store/hooks.ts';
import { FullScreen } from './FullScreen';
import { PlayerControls } from './PlayerControls';
import { usePlayhead } from './usePlayhead';

interface Props {
  source: VideoSource;
  webVtt: string;
  onError: () => void;
}

/**
 * The app draws the captions itself, because the iOS player shows no picture when a silent video is
 * given a caption file.
 */
export function Playback({ source, webVtt, onError }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { VideoPlayer } = useStores().device;
  const captions = useMemo(() => parseCaptions(webVtt), [webVtt]);
  const playhead = usePlayhead();
  const [isFullScreen, setFullScreen] = useState(false);

  function resize(): void {
    playhead.keepPlace();
    setFullScreen(!isFullScreen);
  }

  const picture = (
    <>
      <VideoPlayer {...playhead.player} source={source} onError={onError} />
      {playhead.isWaiting && (
        <ActivityIndicator aria-label={t('video.loading')} size="large" color={colors.onHero} />
      )}
    </>
  );
  const caption = captions.length > 0 && (
    <CaptionStrip>
      <Text variant="strong" centered>
        {captionAt(captions, playhead.seconds)}
      </Text>
    </CaptionStrip>
  );
  const controls = (
    <PlayerControls playhead={playhead} isFullScreen={isFullScreen} onResize={resize} />
  );

  if (isFullScreen) {
    return (
      <Stage>
        <FullScreen picture={picture} caption={caption} controls={controls} onClose={resize} />
      </Stage>
    );
  }
  return (
    <View>
      <Stage>{picture}</Stage>
      {caption}
      {controls}
    </View>
  );
}

const Stage = styled.View`
  aspect-ratio: ${16 / 9};
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.behindVideo};
`;

const CaptionStrip = styled.View`
  padding: ${({ theme }) => theme.space.sm}px;
  min-height: ${({ theme }) => 2 * (theme.type.strong.line + theme.space.sm)}px;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.field};
`;

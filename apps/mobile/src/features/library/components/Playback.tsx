import { captionAt, parseCaptions } from '@mendalong/shared/rules/captions';
import { useMemo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Text } from '#components/ui/Text.tsx';
import type { VideoSource } from '#services/videoPlayer/videoPlayer.ts';
import { useStores } from '#store/hooks.ts';
import { Picture } from './VideoPoster';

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
  const { VideoPlayer } = useStores().device;
  const captions = useMemo(() => parseCaptions(webVtt), [webVtt]);
  const [caption, setCaption] = useState('');
  return (
    <>
      <Picture>
        <VideoPlayer
          source={source}
          onTime={(seconds) => setCaption(captionAt(captions, seconds))}
          onError={onError}
        />
      </Picture>
      {captions.length > 0 && (
        <CaptionStrip>
          <Text variant="strong" centered>
            {caption}
          </Text>
        </CaptionStrip>
      )}
    </>
  );
}

const CaptionStrip = styled.View`
  padding: ${({ theme }) => theme.space.sm}px;
  min-height: ${({ theme }) => 2 * (theme.type.strong.line + theme.space.sm)}px;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.field};
`;

import type { LibraryItem } from '@mendalong/shared/contracts/library';
import type { MediaFile } from '@mendalong/shared/contracts/uploads';
import { hasComeBack } from '@mendalong/shared/rules/library';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card } from '#components/ui/Card.tsx';
import { useEffectInView } from '#components/ui/Cover.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { videoOnServer } from '#services/api/library.ts';
import type { VideoSource } from '#services/videoPlayer/videoPlayer.ts';
import { downloadName } from '#store/downloads.ts';
import { useConnection, useSpace, useStores } from '#store/hooks.ts';
import { Playback } from '../player/Playback';
import { useDownload } from '../useDownload';
import { useMarkOpened } from '../useMark';
import { DownloadControl } from './DownloadControl';
import { VideoPoster } from './VideoPoster';

/** Uses no data until Play is pressed, and none at all once the video is downloaded. */
export function VideoCard({ item, video }: { item: LibraryItem; video: MediaFile }): ReactElement {
  const { t } = useTranslation();
  const { api, device } = useStores();
  const { enrolmentId } = useSpace();
  const markOpened = useMarkOpened(item);
  const isDownloaded = useDownload(video)?.status === 'saved';
  const canPlay = useConnection(({ isOffline }) => isDownloaded || !isOffline);
  // Chosen once, so that a download which finishes meanwhile does not restart the video.
  const [source, setSource] = useState<VideoSource | null>(null);
  const [hasFailed, setFailed] = useState(false);

  // Stops the sound when another screen, or the lock, covers this one.
  useEffectInView(useCallback(() => () => setSource(null), []));

  function play(): void {
    // An item with a new answer or new text stays unread, because playing shows neither.
    if (!hasComeBack(item)) markOpened();
    setFailed(false);
    if (isDownloaded) setSource({ uri: device.mediaFiles.uriOf(downloadName(enrolmentId, video)) });
    else setSource(videoOnServer(api, video));
  }

  function fail(): void {
    setFailed(true);
    setSource(null);
  }

  return (
    <Frame>
      {source && <Playback source={source} webVtt={item.captions} onError={fail} />}
      {!source && canPlay && <VideoPoster item={item} onPlay={play} />}
      <Below>
        {!source && !canPlay && <Notice tone="info" message={t('video.needsSignal')} />}
        {hasFailed && canPlay && <Notice tone="error" message={t('video.playFailed')} />}
        <DownloadControl video={video} />
      </Below>
    </Frame>
  );
}

const Frame = styled(Card)`
  gap: 0;
  padding: 0;
  overflow: hidden;
`;

const Below = styled(Stack)`
  padding: ${({ theme }) => theme.space.sm}px;
`;

import axios from 'axios';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { NativeVideoPlayer } from '../../src/services/videoPlayer/NativeVideoPlayer';
import type { VideoPlayerProps } from '../../src/services/videoPlayer/videoPlayer';

/** A browser's player cannot send a header, so the whole video is fetched for it first. */
export function BrowserVideoPlayer({ source, ...player }: VideoPlayerProps): ReactElement | null {
  const [uri, setUri] = useState<string>();
  const fail = useEffectEvent(player.onError);

  useEffect(() => {
    axios.get<Blob>(source.uri, { headers: source.headers, responseType: 'blob' }).then(
      ({ data }) => setUri(URL.createObjectURL(data)),
      () => fail()
    );
  }, [source]);

  return uri === undefined ? null : <NativeVideoPlayer source={{ uri }} {...player} />;
}

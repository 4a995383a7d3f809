import type { MediaFile } from '@mendalong/shared/contracts/uploads';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Playback } from '#features/library/player/Playback.tsx';
import { videoOnServer } from '#services/api/library.ts';
import type { VideoSource } from '#services/videoPlayer/videoPlayer.ts';
import { useStores } from '#store/hooks.ts';
import { captionsSoFar, type TypedVideo } from './typedContent';

/** Plays an upload in the patient's own player, with the captions as they have been typed. */
export function VideoCheck({ file }: { file: MediaFile }): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { getValues } = useFormContext<TypedVideo>();
  const [playing, setPlaying] = useState<{ source: VideoSource; webVtt: string } | null>(null);
  const [hasFailed, setFailed] = useState(false);

  function play(): void {
    setFailed(false);
    setPlaying({ source: videoOnServer(api, file), webVtt: captionsSoFar(getValues('cues')) });
  }

  function fail(): void {
    setFailed(true);
    setPlaying(null);
  }

  if (playing) {
    return (
      <>
        <Playback {...playing} onError={fail} />
        <Button small variant="plain" label={t('common.close')} onPress={() => setPlaying(null)} />
      </>
    );
  }
  return (
    <>
      {hasFailed && <Notice tone="error" message={t('pathwayForms.videoUnplayable')} />}
      <Button variant="tinted" icon="play" label={t('video.play')} onPress={play} />
    </>
  );
}

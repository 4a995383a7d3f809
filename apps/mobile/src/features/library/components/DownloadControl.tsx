import type { MediaFile } from '@mendalong/shared/contracts/uploads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Badge } from '#components/ui/Badge.tsx';
import { Spread } from '#components/ui/layout.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useDownload } from '../useDownload';
import { DownloadProgress } from './DownloadProgress';

export function DownloadControl({ video }: { video: MediaFile }): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useStores();
  const { enrolmentId } = useSpace();
  const size = useFormat().fileSize(video.bytes);
  const download = useDownload(video);
  const remove = useAction(() => downloads.getState().remove(enrolmentId, video));

  if (download?.status === 'running') {
    return (
      <DownloadProgress
        receivedBytes={download.receivedBytes}
        bytes={video.bytes}
        onCancel={remove.run}
      />
    );
  }
  if (download?.status === 'saved') {
    return (
      <Spread $gap="xxs">
        <Badge tone="success" icon="checkmark" label={t('video.onPhone', { size })} />
        <ActionButton small variant="plain" label={t('video.remove')} action={remove} />
      </Spread>
    );
  }
  return (
    <ActionButton
      small
      variant="tinted"
      icon="download-outline"
      label={t('video.download', { size })}
      action={{
        run: () => void downloads.getState().start(enrolmentId, video),
        failure: download?.status === 'failed' ? t('video.failed') : undefined,
      }}
    />
  );
}

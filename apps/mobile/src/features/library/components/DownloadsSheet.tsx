import type { MediaFile } from '@mendalong/shared/contracts/uploads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { downloadName } from '#store/downloads.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { DownloadProgress } from './DownloadProgress';

interface Props {
  videos: MediaFile[];
  onClose: () => void;
}

/** One press puts every released video on the phone, before the signal goes. */
export function DownloadsSheet({ videos, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { enrolmentId } = useSpace();
  const { byName, start, remove } = useStore(useStores().downloads);

  const missing = videos.filter(
    (video) => byName[downloadName(enrolmentId, video)]?.status !== 'saved'
  );
  if (missing.length === 0) {
    return (
      <Sheet title={t('video.downloads')} onClose={onClose}>
        <Notice tone="success" message={t('video.allSaved')} />
      </Sheet>
    );
  }

  const attempts = missing.map((video) => byName[downloadName(enrolmentId, video)]);
  const running = attempts.filter((download) => download?.status === 'running');
  const hasFailure = attempts.some((download) => download?.status === 'failed');
  const bytes = missing.reduce((total, video) => total + video.bytes, 0);

  return (
    <Sheet title={t('video.downloads')} onClose={onClose}>
      <Text variant="strong">{t('video.missing', { count: missing.length })}</Text>
      <Text ink="secondary">{t('video.whyDownload')}</Text>
      {running.length === missing.length ? (
        <DownloadProgress
          receivedBytes={running.reduce((total, download) => total + download.receivedBytes, 0)}
          bytes={bytes}
          onCancel={() => missing.forEach((video) => void remove(enrolmentId, video))}
        />
      ) : (
        <ActionButton
          icon="download-outline"
          label={t('video.downloadAll', { size: format.fileSize(bytes) })}
          action={{
            run: () => missing.forEach((video) => void start(enrolmentId, video)),
            failure: hasFailure ? t('video.failed') : undefined,
          }}
        />
      )}
    </Sheet>
  );
}

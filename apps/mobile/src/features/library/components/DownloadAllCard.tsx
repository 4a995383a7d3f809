import type { MediaFile } from '@mendalong/shared/contracts/uploads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { downloadName } from '#store/downloads.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { DownloadProgress } from './DownloadProgress';

/** One press puts every released video on the phone, before the signal goes. */
export function DownloadAllCard({ videos }: { videos: MediaFile[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { enrolmentId } = useSpace();
  const { byName, start, remove } = useStore(useStores().downloads);

  const missing = videos.filter(
    (video) => byName[downloadName(enrolmentId, video)]?.status !== 'saved'
  );
  if (missing.length === 0) return null;

  const attempts = missing.map((video) => byName[downloadName(enrolmentId, video)]);
  const running = attempts.filter((download) => download?.status === 'running');
  const hasFailure = attempts.some((download) => download?.status === 'failed');
  const bytes = missing.reduce((total, video) => total + video.bytes, 0);

  return (
    <Card>
      <Text variant="label">{t('video.missing', { count: missing.length })}</Text>
      {running.length === missing.length ? (
        <DownloadProgress
          receivedBytes={running.reduce((total, download) => total + download.receivedBytes, 0)}
          bytes={bytes}
          onCancel={() => missing.forEach((video) => void remove(enrolmentId, video))}
        />
      ) : (
        <ActionButton
          small
          variant="tinted"
          icon="download-outline"
          label={t('video.downloadAll', { size: format.fileSize(bytes) })}
          action={{
            run: () => missing.forEach((video) => void start(enrolmentId, video)),
            failure: hasFailure ? t('video.failed') : undefined,
          }}
        />
      )}
    </Card>
  );
}

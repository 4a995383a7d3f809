import type { MediaFile } from '@mendalong/shared/contracts/uploads';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { DownloadsSheet } from './DownloadsSheet';

export function DownloadsButton({ videos }: { videos: MediaFile[] }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (videos.length === 0) return null;
  return (
    <>
      <Button
        small
        variant="tinted"
        icon="download-outline"
        label={t('video.downloads')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <DownloadsSheet videos={videos} onClose={() => setOpen(false)} />}
    </>
  );
}

import { VIDEO_LIMIT_MEGABYTES, type UploadedVideo } from '@mendalong/shared/contracts/uploads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { IconButton } from '#components/ui/IconButton.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { UploadButton } from '#components/ui/UploadButton.tsx';
import { useFormat } from '#localization/useFormat.ts';
import type { UploadAction } from '#store/useUpload.ts';
import { VideoCheck } from './VideoCheck';

interface Props {
  file: UploadedVideo | null;
  upload: UploadAction;
  onDetach: () => void;
}

export function VideoFileCard({ file, upload, onDetach }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      {file ? (
        <Row
          icon="videocam"
          tone="success"
          title={t('pathwayForms.videoUploaded')}
          caption={format.fileSize(file.bytes)}
          trailing={
            <IconButton
              icon="trash-outline"
              label={t('pathwayForms.detachVideo')}
              onPress={onDetach}
            />
          }
        />
      ) : (
        <Row
          icon="videocam-outline"
          tone="neutral"
          title={t('pathwayForms.noVideo')}
          caption={t('pathwayForms.noVideoHint')}
        />
      )}
      {file && <VideoCheck key={file.mediaId} file={file} />}
      <UploadButton
        label={t(file ? 'pathwayForms.replaceVideo' : 'pathwayForms.uploadVideo')}
        upload={upload}
      />
      <Text variant="small" ink="secondary">
        {t('pathwayForms.videoLimit', { limit: VIDEO_LIMIT_MEGABYTES })}
      </Text>
    </Card>
  );
}

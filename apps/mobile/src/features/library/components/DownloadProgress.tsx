import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Spread, Stack } from '#components/ui/layout.ts';
import { ProgressBar } from '#components/ui/ProgressBar.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';

interface Props {
  receivedBytes: number;
  bytes: number;
  onCancel: () => void;
}

export function DownloadProgress({ receivedBytes, bytes, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const { fileSize } = useFormat();
  return (
    <Stack $gap="xxs">
      <ProgressBar label={t('video.downloading')} fraction={receivedBytes / bytes} />
      <Spread $gap="xxs">
        <Text variant="small" ink="secondary">
          {t('video.progress', { received: fileSize(receivedBytes), size: fileSize(bytes) })}
        </Text>
        <Button small variant="plain" label={t('video.cancel')} onPress={onCancel} />
      </Spread>
    </Stack>
  );
}

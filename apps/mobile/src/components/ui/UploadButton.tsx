import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ButtonAction } from './ActionButton';
import { Button } from './Button';
import { Stack } from './layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface Props {
  label: string;
  disabled?: boolean;
  upload: ButtonAction & { fraction: number | null; cancel: () => void };
}

/** A button that turns into the upload's progress, with a way to stop it. */
export function UploadButton({ label, disabled, upload }: Props): ReactElement {
  const { t } = useTranslation();
  if (upload.fraction === null) {
    return (
      <ActionButton
        variant="tinted"
        icon="cloud-upload-outline"
        label={label}
        disabled={disabled}
        action={upload}
      />
    );
  }
  const progress = t('upload.progress', { percent: Math.round(upload.fraction * 100) });
  return (
    <Stack $gap="xs">
      <Text variant="label" ink="secondary">
        {progress}
      </Text>
      <ProgressBar label={progress} fraction={upload.fraction} />
      <Button small variant="plain" label={t('upload.cancel')} onPress={upload.cancel} />
    </Stack>
  );
}

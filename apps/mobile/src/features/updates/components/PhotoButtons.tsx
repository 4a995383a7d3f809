import { MOST_PHOTOS } from '@mendalong/shared/contracts/photos';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { ButtonRow } from '#components/ui/ButtonRow.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useStores } from '#store/hooks.ts';
import type { Composer } from '../useComposer';

/** They are not in a sheet, because iOS cannot open the camera while a modal is closing. */
export function PhotoButtons({ composer }: { composer: Composer }): ReactElement {
  const { t } = useTranslation();
  const { system } = useStores().device;
  const { message, addPhoto, photoOutcome } = composer;
  const isFull = message.photos.length >= MOST_PHOTOS;

  return (
    <>
      {!isFull && (
        <ButtonRow>
          <Button
            small
            variant="tinted"
            icon="camera-outline"
            label={t('writing.takePhoto')}
            isBusy={addPhoto.isBusy}
            onPress={() => addPhoto.run('camera')}
          />
          <Button
            small
            variant="tinted"
            icon="images-outline"
            label={t('writing.choosePhoto')}
            isBusy={addPhoto.isBusy}
            onPress={() => addPhoto.run('library')}
          />
        </ButtonRow>
      )}
      {photoOutcome === 'refused' && (
        <Notice tone="error" message={t('writing.cameraRefused')}>
          <Button
            small
            variant="plain"
            tone="error"
            label={t('writing.openSettings')}
            onPress={() => void system.openSettings()}
          />
        </Notice>
      )}
      {photoOutcome === 'unusable' && <Notice tone="error" message={t('writing.unusablePhoto')} />}
      <FailureNotice failure={addPhoto.failure} />
      <Text variant="small" ink="secondary">
        {t(isFull ? 'writing.photosFull' : 'writing.photoHint', { most: MOST_PHOTOS })}
      </Text>
    </>
  );
}

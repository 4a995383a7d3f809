import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '#components/ui/Button.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { IconButton } from '#components/ui/IconButton.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { LeaveGuard } from '#components/ui/LeaveGuard.tsx';
import { TextField } from '#components/ui/TextField.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { hasContent } from '#store/unfinishedMessages.ts';
import { useComposer } from '../useComposer';
import { AttachedPhotos } from './AttachedPhotos';
import { PhotoButtons } from './PhotoButtons';

export function ReplyForm({ updateId }: { updateId: string }): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const [showsPhotoButtons, setShowsPhotoButtons] = useState(false);
  const composer = useComposer(updateId, () => {
    setShowsPhotoButtons(false);
    Keyboard.dismiss();
  });
  const { message, send } = composer;

  return (
    <>
      <FailureNotice failure={send.failure} />
      <AttachedPhotos composer={composer} />
      {showsPhotoButtons && <PhotoButtons composer={composer} />}
      <Inline $gap="xs" style={{ alignItems: 'flex-end' }}>
        <IconButton
          icon={showsPhotoButtons ? 'camera' : 'camera-outline'}
          ink="accent"
          label={t('writing.addPhoto')}
          onPress={() => setShowsPhotoButtons(!showsPhotoButtons)}
        />
        <Fill>
          <TextField
            label={t('updates.yourReply')}
            value={message.body}
            error={composer.bodyError}
            onChange={composer.setBody}
            multiline
            isCompact
            numberOfLines={3}
          />
        </Fill>
        {isCramped ? (
          <IconButton icon="send" ink="accent" label={t('updates.send')} onPress={send.run} />
        ) : (
          <Button label={t('updates.send')} onPress={send.run} />
        )}
      </Inline>
      <LeaveGuard when={hasContent(message)} onLeave={composer.discard} />
    </>
  );
}

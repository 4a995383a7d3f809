import { noteSchema, requiredNoteSchema } from '@mendalong/shared/contracts/fields';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormat } from '#localization/useFormat.ts';
import type { NoPhoto, PhotoOrigin } from '#services/photoPicker/photoPicker.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { messageTo, type UnfinishedMessage } from '#store/unfinishedMessages.ts';
import { useAction, type Action } from '#store/useAction.ts';
import { useGist } from './useGist';

export interface Composer {
  message: UnfinishedMessage;
  setBody: (body: string) => void;
  bodyError: string | undefined;
  addPhoto: Action<[PhotoOrigin]>;
  /** How the last attempt to add a photo ended. */
  photoOutcome: 'added' | NoPhoto | undefined;
  removePhoto: Action<[photoId: string]>;
  send: Action;
  discard: () => void;
}

/** Writing a reply to this thread or, with null, a message that begins one. */
export function useComposer(updateId: string | null, onSent: (clientId: string) => void): Composer {
  const { t } = useTranslation();
  const format = useFormat();
  const gistOf = useGist();
  const { outbox, unfinishedMessages, unsavedInput } = useStores();
  const { enrolmentId } = useSpace();
  const destination = { enrolmentId, updateId };
  const unfinished = useStore(unfinishedMessages);
  const message = messageTo(unfinished.all, destination);
  const [bodyError, setBodyError] = useState<string>();
  const [photoOutcome, setPhotoOutcome] = useState<Composer['photoOutcome']>();

  const addPhoto = useAction(async (origin: PhotoOrigin) => {
    setBodyError(undefined);
    setPhotoOutcome(undefined);
    setPhotoOutcome(await unfinished.addPhoto(destination, origin));
  });
  const removePhoto = useAction((photoId: string) => unfinished.removePhoto(destination, photoId));

  const send = useAction(async () => {
    // The photo that is being prepared would be left behind.
    if (addPhoto.isBusy) return;
    const { photos } = message;
    const checked = (photos.length > 0 ? noteSchema : requiredNoteSchema).safeParse(message.body);
    if (!checked.success) {
      return setBodyError(format.problem(checked.error.issues[0]?.message ?? ''));
    }

    const body = checked.data;
    const writing = { enrolmentId, body, photoIds: photos.map(({ id }) => id) };
    const entryName = updateId === null ? 'writing.messageEntry' : 'updates.replyEntry';
    const clientId = await outbox.getState().add({
      title: t(entryName, { body: gistOf({ body, photos }) }),
      draft:
        updateId === null
          ? { ...writing, kind: 'message' }
          : { ...writing, kind: 'reply', updateId },
      photos,
    });
    unfinished.forget(destination);
    setPhotoOutcome(undefined);
    onSent(clientId);
  });

  const discard = useAction(() => unfinished.discard([message])).run;
  // The user has agreed to lose their input, to follow a notification or a link.
  const discardGivenUp = useEffectEvent(discard);
  useEffect(
    () =>
      unsavedInput.subscribe(({ timesGivenUp }, before) => {
        if (timesGivenUp > before.timesGivenUp) discardGivenUp();
      }),
    [unsavedInput]
  );

  function setBody(body: string): void {
    setBodyError(undefined);
    unfinished.setBody(destination, body);
  }

  return { message, setBody, bodyError, addPhoto, photoOutcome, removePhoto, send, discard };
}

import { MEGABYTE } from '@mendalong/shared/contracts/uploads';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentKind, PickedDocument } from '#services/documents/documents.ts';
import { useStores } from './hooks';
import { useAction, type Action } from './useAction';

export interface FileChoice {
  kind: DocumentKind;
  limitMegabytes: number;
}

/** Lets the user choose a file, and runs the work on it unless it is too large. */
export function useChosenFile(
  { kind, limitMegabytes }: FileChoice,
  work: (file: PickedDocument) => Promise<void>
): Action {
  const { t } = useTranslation();
  const { device } = useStores();
  const [isTooLarge, setTooLarge] = useState(false);

  const action = useAction(async () => {
    setTooLarge(false);
    const file = await device.documents.pick(kind);
    if (!file) return;
    if ((file.bytes ?? 0) > limitMegabytes * MEGABYTE) {
      setTooLarge(true);
      await file.discard();
      return;
    }
    await work(file);
  });
  return isTooLarge ? { ...action, failure: t('upload.tooLarge', { limitMegabytes }) } : action;
}

import { bytesToText } from '@mendalong/shared/text/bytesToText';
import type { Documents, PickedDocument } from '../../src/services/documents/documents';

function pickedFrom(file: Blob | undefined): PickedDocument | null {
  if (!file) return null;
  return {
    bytes: file.size,
    readText: async () => bytesToText(new Uint8Array(await file.arrayBuffer())),
    withBody: (send) => send(file),
    discard: () => Promise.resolve(),
  };
}

export class StandInDocuments implements Documents {
  /** What the user will choose. With none, they cancel. */
  nextFile: Blob | undefined;

  pick(): Promise<PickedDocument | null> {
    return Promise.resolve(pickedFrom(this.nextFile));
  }
}

export const browserDocuments: Documents = {
  pick: (kind) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = kind === 'video' || kind === 'image' ? `${kind}/*` : '';
      input.onchange = () => resolve(pickedFrom(input.files?.[0]));
      input.oncancel = () => resolve(null);
      input.click();
    }),
};

import type { MediaFile } from '@mendalong/shared/contracts/uploads';
import { useStore } from 'zustand';
import { downloadName, type Download } from '#store/downloads.ts';
import { useSpace, useStores } from '#store/hooks.ts';

export function useDownload(file: MediaFile | null): Download | undefined {
  const { enrolmentId } = useSpace();
  return useStore(useStores().downloads, ({ byName }) =>
    file ? byName[downloadName(enrolmentId, file)] : undefined
  );
}

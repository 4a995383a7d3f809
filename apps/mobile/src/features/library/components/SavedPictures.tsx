import type { Picture } from '@mendalong/shared/contracts/pathways';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { PictureViewer } from '#components/ui/PictureViewer.tsx';
import type { ShownPicture } from '#components/ui/ZoomablePicture.tsx';
import type { FileSource } from '#services/mediaFiles/mediaFiles.ts';
import { downloadName } from '#store/downloads.ts';
import { useSpace, useStores } from '#store/hooks.ts';
import { PictureGrid } from './PictureGrid';

/** An article's pictures for a patient or a carer, always from the phone's own files. */
export function SavedPictures({ pictures }: { pictures: Picture[] }): ReactElement {
  const { device, downloads } = useStores();
  const { enrolmentId } = useSpace();
  const byName = useStore(downloads, (state) => state.byName);
  const [opened, setOpened] = useState<ShownPicture | null>(null);

  function sourceOf(picture: Picture): FileSource | null {
    const name = downloadName(enrolmentId, picture);
    return byName[name]?.status === 'saved' ? { uri: device.mediaFiles.uriOf(name) } : null;
  }

  return (
    <>
      <PictureGrid pictures={pictures} sourceOf={sourceOf} onOpen={setOpened} />
      {opened && <PictureViewer picture={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

import { fromByteArray } from 'base64-js';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { PictureFrame } from '#components/ui/PictureFrame.tsx';
import { PictureViewer } from '#components/ui/PictureViewer.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import type { Size } from '#components/ui/zoom.ts';
import type { FileSource } from '#services/mediaFiles/mediaFiles.ts';
import { useStores } from '#store/hooks.ts';
import type { SealedPhoto } from '#store/outboxEntry.ts';

const SQUARE = { width: 1, height: 1 };

interface Props {
  description: string;
  size: Size;
  /** Null for a photo that is out of reach. */
  source: FileSource | null;
}

/** A small square that opens the photo over the whole screen. */
export function PhotoTile({ description, size, source }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const frame = <PictureFrame size={SQUARE} source={source} />;

  if (!source) return frame;
  return (
    <>
      <Touchable aria-label={t('pictures.open', { description })} onPress={() => setOpen(true)}>
        {frame}
      </Touchable>
      {isOpen && (
        <PictureViewer picture={{ ...size, source, description }} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

/** For a photo in the vault. It is opened into memory alone, so no plain copy reaches the disk. */
export function SealedPhotoTile({
  description,
  photo: { id, size },
}: {
  description: string;
  photo: SealedPhoto;
}): ReactElement {
  const { outbox } = useStores();
  const [source, setSource] = useState<FileSource | null>();

  useEffect(() => {
    outbox
      .getState()
      .readPhoto(id)
      .then((jpeg) => setSource({ uri: `data:image/jpeg;base64,${fromByteArray(jpeg)}` }))
      .catch(() => setSource(null));
  }, [outbox, id]);

  if (source === undefined) return <ActivityIndicator aria-hidden style={{ aspectRatio: 1 }} />;
  return <PhotoTile description={description} size={size} source={source} />;
}

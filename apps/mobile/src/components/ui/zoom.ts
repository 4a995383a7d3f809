export interface Size {
  width: number;
  height: number;
}

/** How much a picture is enlarged, and how far its centre is from the centre of its frame. */
export interface Zoom {
  scale: number;
  right: number;
  down: number;
}

export const WHOLE_PICTURE: Zoom = { scale: 1, right: 0, down: 0 };
export const LARGEST_SCALE = 4;

/** Whatever is in the centre of the frame stays there. */
export function zoomedBy(zoom: Zoom, factor: number): Zoom {
  const scale = Math.min(LARGEST_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale;
  return { scale, right: zoom.right * growth, down: zoom.down * growth };
}

/** Stops a picture's edge from being dragged into its frame. */
export function heldInFrame({ scale, right, down }: Zoom, picture: Size, frame: Size): Zoom {
  const shownScale = scale * Math.min(frame.width / picture.width, frame.height / picture.height);
  return {
    scale,
    right: heldWithin(right, picture.width * shownScale - frame.width),
    down: heldWithin(down, picture.height * shownScale - frame.height),
  };
}

function heldWithin(offset: number, overflow: number): number {
  if (overflow <= 0) return 0;
  return Math.min(overflow / 2, Math.max(-overflow / 2, offset));
}

import type { FileSource } from '../mediaFiles/mediaFiles';

export interface FileLabel {
  name: string;
  mimeType: string;
}

export interface SharedFile extends FileLabel {
  bytes: Uint8Array<ArrayBuffer>;
}

/** The server's answer to a download. The header names are in lower case. */
export interface DownloadReply {
  status: number;
  headers: Record<string, unknown>;
  /** The text of a refusal. */
  body?: string;
}

/** An empty place on the disk, for a file that may be too large for memory. */
export interface FileToShare {
  /** Gives null if no whole answer came. */
  download: (from: FileSource) => Promise<DownloadReply | null>;
  offer: () => Promise<void>;
}

/** The phone's share sheet. Other apps can read only a plain file, so it is kept as briefly as can be. */
export interface Share {
  /** Resolves once the sheet has closed, whether or not the file went anywhere. */
  offer(file: SharedFile): Promise<void>;
  /** The file is removed once the work is over, whether or not it was offered. */
  withFile(label: FileLabel, work: (file: FileToShare) => Promise<void>): Promise<void>;
  /** Removes any file that is still there, as after the app was killed with the sheet open. */
  clear(): Promise<void>;
}

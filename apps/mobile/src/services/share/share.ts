export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** The phone's share sheet. Other apps can read only a plain file, so it is kept as briefly as can be. */
export interface Share {
  /** Resolves once the sheet has closed, whether or not the file went anywhere. */
  offer(file: SharedFile): Promise<void>;
  /** Removes any file that is still there, as after the app was killed with the sheet open. */
  clear(): Promise<void>;
}

/** A file on the phone, or one on the server with the headers that open it. */
export interface FileSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface Transfer {
  /** Gives the number of bytes written. Rejects on a refusal, a lost signal or `cancel`. */
  finished: Promise<number>;
  cancel: () => void;
}

/** One private folder, left out of backups. Its path changes with updates, so only names are kept. */
export interface MediaFiles {
  /** Makes the folder if it is missing, and lists the names in it. */
  open(): Promise<string[]>;
  uriOf(name: string): string;
  /** A transfer that fails may leave part of the file behind. */
  download(from: FileSource, name: string, onProgress: (bytes: number) => void): Transfer;
  rename(name: string, newName: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
}

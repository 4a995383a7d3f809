export type DocumentKind = 'video' | 'image' | 'text' | 'spreadsheet';

export interface PickedDocument {
  /** Null where the app that holds the file does not say. */
  bytes: number | null;
  readText(): Promise<string>;
  /** Gives `send` the file as the body of an HTTP request, for as long as it runs. */
  withBody<Reply>(send: (body: object) => Promise<Reply>): Promise<Reply>;
  /** For a file that will be neither read nor sent. Those two remove the app's copy themselves. */
  discard(): Promise<void>;
}

export interface Documents {
  /** Null if the user chooses nothing. `kind` narrows the list, and vouches for no content. */
  pick(kind: DocumentKind): Promise<PickedDocument | null>;
}

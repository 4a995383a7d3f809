export type DocumentKind = 'video' | 'image' | 'text';

export interface PickedDocument {
  /** Null where the app that holds the file does not say. */
  bytes: number | null;
  readText(): Promise<string>;
  /** Gives `send` the file as the body of an HTTP request, for as long as it runs. */
  withBody<Reply>(send: (body: object) => Promise<Reply>): Promise<Reply>;
}

export interface Documents {
  /** Null if the user chooses nothing. `kind` narrows the list, and vouches for no content. */
  pick(kind: DocumentKind): Promise<PickedDocument | null>;
}

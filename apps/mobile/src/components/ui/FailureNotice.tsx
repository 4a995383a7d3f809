import type { ReactElement } from 'react';
import { Notice } from './Notice';

/** Shows why an action failed, and nothing if it has not. */
export function FailureNotice({ failure }: { failure: string | undefined }): ReactElement | null {
  return failure === undefined ? null : <Notice tone="error" message={failure} />;
}

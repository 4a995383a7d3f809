import type { ReactElement } from 'react';
import { Notice } from './Notice';

/** Why an action failed. Nothing while it has not. */
export function FailureNotice({ failure }: { failure: string | undefined }): ReactElement | null {
  return failure === undefined ? null : <Notice tone="error" message={failure} />;
}

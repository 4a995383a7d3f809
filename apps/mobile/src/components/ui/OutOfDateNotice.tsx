import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

/** Goes beside data that stays on screen when its refresh fails. */
export function OutOfDateNotice({ failure }: { failure: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (failure === undefined) return null;
  const warning = t('common.notRefreshed');
  // The offline bar already gives this reason.
  const isUnreachable = failure === t('common.unreachable');
  return <Notice tone="warning" message={isUnreachable ? warning : `${warning} ${failure}`} />;
}

import type { Reach } from '@mendalong/shared/contracts/broadcasts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '#components/ui/Notice.tsx';

export function NotJoinedNotice({ patients, notJoined }: Reach): ReactElement | null {
  const { t } = useTranslation();
  if (notJoined === 0) return null;
  const key = notJoined === patients ? 'updates.noneJoined' : 'updates.someNotJoined';
  return <Notice tone="warning" message={t(key, { count: notJoined })} />;
}

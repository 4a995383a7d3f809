import type { ContentWording } from '@mendalong/shared/contracts/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Wording } from './Wording';

/** Where the patient had other words on their screen, those come first, and then the reader's own. */
export function WordingAsRead({ wording }: { wording: ContentWording }): ReactElement {
  const { t } = useTranslation();
  const { asRead } = wording;
  if (!asRead) return <Wording wording={wording} />;
  return (
    <>
      <GroupLabel>{t('languages.asRead')}</GroupLabel>
      {asRead.title !== wording.title && <Text variant="subheading">{asRead.title}</Text>}
      <Wording wording={{ ...asRead, edition: wording.edition }} />
      <GroupLabel>{t('languages.asYours')}</GroupLabel>
      <Wording wording={wording} />
    </>
  );
}

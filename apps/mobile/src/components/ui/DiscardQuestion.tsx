import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  body?: string;
  leave: () => void;
  stay: () => void;
}

export function DiscardQuestion({ body, leave, stay }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text ink="secondary">{body ?? t('common.discardBody')}</Text>
      <Button tone="error" label={t('common.discard')} onPress={leave} />
      <Button variant="tinted" label={t('common.keepEditing')} onPress={stay} />
    </>
  );
}

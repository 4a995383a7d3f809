import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '#components/ui/LinkCard.tsx';
import { useAnyTime } from '../useAnyTime';

export function SomethingWrongCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasQuestions = useAnyTime() !== undefined;
  return (
    <LinkCard
      icon="shield-outline"
      tone="warning"
      title={t('help.somethingWrong')}
      caption={t(hasQuestions ? 'help.tellUs' : 'help.whomToCall')}
      onPress={onPress}
    />
  );
}

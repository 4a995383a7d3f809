import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '#components/ui/LinkCard.tsx';
import { useAnyTime } from '../useAnyTime';
import { useIsMonitored } from '../useIsMonitored';

export function SomethingWrongCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasQuestions = useAnyTime() !== undefined;
  const withoutQuestions = useIsMonitored() ? 'help.callOrWrite' : 'help.whomToCall';
  return (
    <LinkCard
      icon="shield-outline"
      title={t('help.somethingWrong')}
      caption={t(hasQuestions ? 'help.tellUs' : withoutQuestions)}
      onPress={onPress}
    />
  );
}

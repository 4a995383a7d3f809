import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '#components/ui/LinkCard.tsx';
import { useIsMonitored } from '../useIsMonitored';

/** Leads to a new message. It is not shown after a discharge, when nobody would read one. */
export function WriteCard({
  followsAnswers = false,
}: {
  followsAnswers?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!useIsMonitored()) return null;
  return (
    <LinkCard
      icon="create-outline"
      title={t(followsAnswers ? 'writing.addToAnswers' : 'writing.title')}
      caption={t(followsAnswers ? 'writing.addToAnswersBody' : 'writing.summary')}
      onPress={() => navigation.navigate('WriteMessage')}
    />
  );
}

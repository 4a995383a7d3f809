import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '#components/ui/LinkCard.tsx';
import { useRosterImport } from '../useRosterImport';

/** The import takes the form's place, so that it ends on the patient list. */
export function RosterLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roster } = useRosterImport();
  return (
    <LinkCard
      icon="list-outline"
      title={t('roster.title')}
      caption={t(roster ? 'roster.linkToOpenList' : 'roster.link')}
      onPress={() => navigation.dispatch(StackActions.replace('ImportRoster'))}
    />
  );
}

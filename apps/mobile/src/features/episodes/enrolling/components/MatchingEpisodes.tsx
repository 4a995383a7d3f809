import type { EnrolmentMatches } from '@mendalong/shared/contracts/enrolments';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useFormat } from '#localization/useFormat.ts';

/** An episode opens over the form, so going back returns to the form with nothing lost. */
export function MatchingEpisodes({ episodes }: Pick<EnrolmentMatches, 'episodes'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <RowGroup>
      {episodes.map(({ enrolmentId, name, recordNumber, pathwayName, startDate }) => (
        <Row
          key={enrolmentId}
          icon="person-outline"
          title={name}
          caption={[
            recordNumber,
            t('doubleCheck.episode', { pathwayName, date: format.date(startDate) }),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => navigation.dispatch(StackActions.push('PatientDetail', { enrolmentId }))}
        />
      ))}
    </RowGroup>
  );
}

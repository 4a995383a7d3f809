import {
  auditSearchSchema,
  type AuditedPerson,
  type AuditSearch,
} from '@mendalong/shared/contracts/auditLog';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '#components/ui/Chips.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { LinkCard } from '#components/ui/LinkCard.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { SearchField } from '#components/ui/SearchField.tsx';
import { useSearchWords } from '#components/ui/useSearchWords.ts';
import { useFormat } from '#localization/useFormat.ts';
import { auditedPeopleQuery } from '#services/api/auditLog.ts';
import { usePagedData } from '#store/usePagedData.ts';

export function AuditSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [among, setAmong] = useState<AuditSearch['among']>('patients');
  const [typed, setTyped] = useState('');
  const name = useSearchWords(typed);

  const captionOf = ({ dateOfBirth, role }: AuditedPerson): string =>
    dateOfBirth
      ? t('patient.born', { date: format.date(dateOfBirth) })
      : t(`account.roles.${role}`);

  const header = (
    <>
      <Chips
        label={t('audit.among')}
        options={auditSearchSchema.shape.among.options.map((value) => ({
          value,
          label: t(`audit.groups.${value}`),
        }))}
        value={among}
        onChange={setAmong}
      />
      <SearchField label={t('audit.search')} value={typed} onChange={setTyped} />
    </>
  );

  return (
    <ListScreen
      source={usePagedData(auditedPeopleQuery({ among, name }))}
      keyOf={(person) => person.id}
      renderItem={(person) => (
        <LinkCard
          title={person.name}
          caption={captionOf(person)}
          onPress={() =>
            navigation.navigate('AuditLog', { among, personId: person.id, name: person.name })
          }
        />
      )}
      header={header}
      empty={
        <EmptyState
          icon="search-outline"
          title={t('audit.nobodyTitle')}
          body={t('audit.nobodyBody')}
        />
      }
    />
  );
}

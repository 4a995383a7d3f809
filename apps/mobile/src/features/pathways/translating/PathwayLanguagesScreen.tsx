import type { Draft } from '@mendalong/shared/contracts/drafts';
import { searchIn } from '@mendalong/shared/rules/search';
import { stateOf } from '@mendalong/shared/rules/translationChecks';
import { secondLanguageOf, textsOf, type PathwayText } from '@mendalong/shared/rules/translations';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Chips } from '#components/ui/Chips.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { PendingScreen } from '#components/ui/Screen.tsx';
import type { Source } from '#components/ui/Pending.tsx';
import { ProgressBar } from '#components/ui/ProgressBar.tsx';
import { SearchField } from '#components/ui/SearchField.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useSearchWords } from '#components/ui/useSearchWords.ts';
import { draftQuery } from '#services/api/drafts.ts';
import { useServerData } from '#store/useServerData.ts';
import { FileButtons } from './FileButtons';
import { TextRow, textsWithProblems } from './TextRow';
import { usePlaceOf } from './usePlaceOf';
import { WrittenIn } from './WrittenIn';

const FILTERS = ['all', 'missing', 'outdated'] as const;
type Filter = (typeof FILTERS)[number];

type Props = StaticScreenProps<{ pathwayId: string }>;

export function PathwayLanguagesScreen({ route }: Props): ReactElement {
  const source = useServerData(draftQuery(route.params.pathwayId));
  if (!source.data) return <PendingScreen source={source} />;
  return <Texts draft={source.data} source={source} />;
}

function Texts({ draft, source }: { draft: Draft; source: Source }): ReactElement {
  const { t } = useTranslation();
  const placeOf = usePlaceOf(draft.definition);
  const [filter, setFilter] = useState<Filter>('all');
  const [typed, setTyped] = useState('');
  const search = useSearchWords(typed);

  const texts = textsOf(draft);
  const textsIn = (state: Filter | 'translated'): PathwayText[] =>
    texts.filter((text) => state === 'all' || stateOf(text) === state);
  const found = searchIn(textsIn(filter), search, ({ key, original, translation }) => [
    placeOf(key),
    original,
    translation?.text ?? '',
  ]);
  const faulty = textsWithProblems(draft);
  const done = textsIn('translated').length;
  const progress = t('translating.progress', {
    done,
    total: texts.length,
    language: t(`translating.names.${secondLanguageOf(draft.definition)}`),
  });

  const header = (
    <>
      <WrittenIn draft={draft} />
      <Card>
        <Text variant="strong">{progress}</Text>
        <ProgressBar label={progress} fraction={done / texts.length} />
        <Text variant="small" ink="secondary">
          {t('translating.fallback')}
        </Text>
        <FileButtons draft={draft} />
      </Card>
      {faulty.length > 0 && (
        <RowGroup label={t('publishing.problems', { count: faulty.length })}>
          {faulty.map((text) => (
            <TextRow key={text.key} draft={draft} text={text} />
          ))}
        </RowGroup>
      )}
      <SearchField label={t('translating.search')} value={typed} onChange={setTyped} />
      <Chips
        label={t('translating.show')}
        options={FILTERS.map((value) => ({
          value,
          label: t('translating.filter', {
            name: t(`translating.filters.${value}`),
            total: textsIn(value).length,
          }),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <ListScreen
      source={{ ...source, data: found }}
      header={header}
      keyOf={({ key }) => key}
      renderItem={(text) => (
        <Card>
          <TextRow draft={draft} text={text} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="search"
          title={t('translating.noneTitle')}
          body={t('translating.noneBody')}
        />
      }
    />
  );
}

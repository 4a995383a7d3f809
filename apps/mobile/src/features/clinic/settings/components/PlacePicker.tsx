import type { Provider } from '@mendalong/shared/contracts/profile';
import type { Place, Places } from '@mendalong/shared/contracts/providerSettings';
import { searchIn } from '@mendalong/shared/rules/search';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Choice } from '#components/ui/Choice.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { SearchField } from '#components/ui/SearchField.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import type { ApiClient } from '#services/api/client.ts';
import type { Query } from '#services/api/query.ts';
import { useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useServerData } from '#store/useServerData.ts';
import { useProviderSaved } from '../useProviderSaved';

interface Change {
  /** What will follow from it, for the sheet that asks first. */
  consequence: string;
  save: (api: ApiClient, value: string) => Promise<Provider>;
}

interface Props extends Change {
  query: Query<Places>;
  current: string;
  searchLabel: string;
}

const valueOf = (place: Place): string => place.value;

/** A searchable list of time zones or countries, with the provider's own at the top. */
export function PlacePicker({ query, current, searchLabel, ...change }: Props): ReactElement {
  const { t } = useTranslation();
  const { leave } = useLeaving();
  const places = useServerData(query);
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Place | null>(null);

  const all = places.data?.items;
  const shown = useMemo(() => all && findPlaces(all, search, current), [all, search, current]);

  function choose(place: Place): void {
    Keyboard.dismiss();
    if (place.value !== current) setChosen(place);
  }

  return (
    <>
      <ListScreen
        source={{ ...places, data: shown }}
        keyOf={valueOf}
        header={<SearchField label={searchLabel} value={search} onChange={setSearch} />}
        renderItem={(place) => (
          <Choice
            role="radio"
            label={place.label}
            caption={place.caption}
            isChosen={place.value === current}
            onPress={() => choose(place)}
          />
        )}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('provider.noPlaces')}
            body={t('provider.noPlacesBody')}
          />
        }
      />
      {chosen && (
        <ChangeSheet {...change} place={chosen} onChanged={leave} onClose={() => setChosen(null)} />
      )}
    </>
  );
}

function findPlaces(places: Place[], search: string, current: string): Place[] {
  const found = searchIn(places, search, ({ label, caption }) => [label, caption]);
  return [
    ...found.filter((place) => place.value === current),
    ...found.filter((place) => place.value !== current),
  ];
}

interface SheetProps extends Change {
  place: Place;
  onChanged: () => void;
  onClose: () => void;
}

function ChangeSheet({ place, consequence, save, onChanged, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const onSaved = useProviderSaved();

  const change = useAction(async () => {
    onSaved(await save(api, place.value));
    onClose();
    onChanged();
  });
  return (
    <Sheet title={t('provider.changeTo', { place: place.label })} onClose={onClose}>
      <Text ink="secondary">{consequence}</Text>
      <ActionButton label={t('provider.change')} action={change} />
    </Sheet>
  );
}

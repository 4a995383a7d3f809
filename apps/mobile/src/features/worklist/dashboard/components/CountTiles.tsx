import type { DashboardFilter, DashboardTile } from '@mendalong/shared/contracts/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Icon } from '#components/ui/Icon.tsx';
import { Inline, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { tileCountsQuery } from '#services/api/dashboard.ts';
import { useServerData } from '#store/useServerData.ts';
import type { Tone } from '#theme/theme.ts';

const TILES: { tile: DashboardTile; tone: Tone }[] = [
  { tile: 'alerts', tone: 'error' },
  { tile: 'unanswered', tone: 'info' },
  { tile: 'followUps', tone: 'warning' },
  { tile: 'invited', tone: 'accent' },
  { tile: 'silent', tone: 'warning' },
];

/** Room for the longest word of a label. Three to a line fit the narrowest phone. */
const TILE_WIDTH = 90;

interface Props {
  filter: DashboardFilter;
  onChange: (tile: DashboardTile | undefined) => void;
}

/** A second press on the chosen tile shows everyone again. */
export function CountTiles({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const counts = useServerData(tileCountsQuery(filter)).data;

  return (
    <Wrap $gap="xs" style={{ alignItems: 'stretch' }}>
      {TILES.map(({ tile, tone }) => {
        const isChosen = tile === filter.tile;
        const label = t(`dashboard.tiles.${tile}`);
        const total = counts?.[tile];
        const count = total === undefined ? '—' : format.number(total);
        return (
          <Touchable
            key={tile}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={`${label}: ${count}`}
            style={{ flexGrow: 1, flexBasis: '30%', minWidth: TILE_WIDTH * fontScale }}
            onPress={() => onChange(isChosen ? undefined : tile)}
          >
            <Face $tone={tone} $isChosen={isChosen}>
              <Inline $gap="xxs">
                {isChosen && <Icon name="checkmark" ink={tone} size={16} />}
                <Text variant="label" ink={total ? tone : 'secondary'}>
                  {count}
                </Text>
              </Inline>
              <Text
                variant="caption"
                ink={isChosen ? tone : 'secondary'}
                style={{ textAlign: 'center' }}
              >
                {label}
              </Text>
            </Face>
          </Touchable>
        );
      })}
    </Wrap>
  );
}

const Face = styled.View<{ $tone: Tone; $isChosen: boolean }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  min-height: ${({ theme }) => theme.size.target}px;
  padding: 0 ${({ theme }) => theme.space.xxs}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border: 1px solid
    ${({ theme, $tone, $isChosen }) => ($isChosen ? theme.tones[$tone].ink : theme.colors.divider)};
  background-color: ${({ theme, $tone, $isChosen }) => ($isChosen ? theme.tones[$tone].tint : theme.colors.card)};
`;

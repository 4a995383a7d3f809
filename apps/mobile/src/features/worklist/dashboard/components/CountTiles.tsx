import type { DashboardFilter, DashboardTile } from '@mendalong/shared/contracts/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Icon } from '#components/ui/Icon.tsx';
import { Fill, Inline, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { tileCountsQuery } from '#services/api/dashboard.ts';
import { useServerData } from '#store/useServerData.ts';
import type { Tone } from '#theme/theme.ts';

const TILES: { tile: DashboardTile; tone: Tone }[] = [
  { tile: 'alerts', tone: 'error' },
  { tile: 'unanswered', tone: 'info' },
  { tile: 'invited', tone: 'accent' },
  { tile: 'silent', tone: 'warning' },
];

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
        const count = counts ? format.number(counts[tile]) : '—';
        return (
          <Touchable
            key={tile}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={`${label}: ${count}`}
            style={{ flexGrow: 1, flexBasis: fontScale > 1.5 ? '100%' : '40%' }}
            onPress={() => onChange(isChosen ? undefined : tile)}
          >
            <Face $gap="xs" $tone={tone} $isChosen={isChosen}>
              <Text variant="heading" role="none" ink={counts?.[tile] ? tone : 'secondary'}>
                {count}
              </Text>
              <Fill>
                <Text variant="small" ink={isChosen ? tone : 'secondary'}>
                  {label}
                </Text>
              </Fill>
              {isChosen && <Icon name="checkmark" ink={tone} size={16} />}
            </Face>
          </Touchable>
        );
      })}
    </Wrap>
  );
}

const Face = styled(Inline)<{ $tone: Tone; $isChosen: boolean }>`
  flex-grow: 1;
  min-height: ${({ theme }) => theme.size.target}px;
  padding: 0 ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border: 1px solid
    ${({ theme, $tone, $isChosen }) => ($isChosen ? theme.tones[$tone].ink : theme.colors.divider)};
  background-color: ${({ theme, $tone, $isChosen }) => ($isChosen ? theme.tones[$tone].tint : theme.colors.card)};
`;

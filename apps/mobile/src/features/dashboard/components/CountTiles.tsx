import type { DashboardFilter, DashboardTile } from '@mendalong/shared/contracts/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Spread, Wrap } from '../../../components/ui/layout';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormat } from '../../../localization/useFormat';
import { tileCountsQuery } from '../../../services/api/dashboard';
import { useServerData } from '../../../store/useServerData';
import type { Tone } from '../../../theme/theme';

const TILES: { tile: DashboardTile; icon: IconName; tone: Tone }[] = [
  { tile: 'alerts', icon: 'alert-circle-outline', tone: 'error' },
  { tile: 'unanswered', icon: 'chatbubble-ellipses-outline', tone: 'info' },
  { tile: 'invited', icon: 'mail-outline', tone: 'accent' },
  { tile: 'silent', icon: 'time-outline', tone: 'warning' },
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
      {TILES.map(({ tile, icon, tone }) => {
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
            <Face $tone={tone} $isChosen={isChosen}>
              <Spread>
                <Text variant="title" role="none" ink={counts?.[tile] ? tone : 'secondary'}>
                  {count}
                </Text>
                <Icon name={isChosen ? 'checkmark-circle' : icon} ink={tone} />
              </Spread>
              <Text variant="small" ink={isChosen ? tone : 'secondary'}>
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
  padding: ${({ theme }) => theme.space.xs}px ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border: 1px solid
    ${({ theme, $tone, $isChosen }) => ($isChosen ? theme.tones[$tone].ink : theme.colors.divider)};
  background-color: ${({ theme, $tone, $isChosen }) => ($isChosen ? theme.tones[$tone].tint : theme.colors.card)};
`;

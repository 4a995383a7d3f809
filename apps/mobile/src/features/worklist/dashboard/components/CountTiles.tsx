import type { DashboardFilter, DashboardTile } from '@mendalong/shared/contracts/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon } from '#components/ui/Icon.tsx';
import { Inline, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { tileCountsQuery } from '#services/api/dashboard.ts';
import { useServerData } from '#store/useServerData.ts';
import type { Tone } from '#theme/theme.ts';
import { useIsNarrow } from '../useIsNarrow';

const TILES: { tile: DashboardTile; tone: Tone }[] = [
  { tile: 'alerts', tone: 'error' },
  { tile: 'unanswered', tone: 'info' },
  { tile: 'followUps', tone: 'warning' },
  { tile: 'invited', tone: 'neutral' },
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
  const minWidth = useIsNarrow() ? '30%' : undefined;
  const { data: counts, failure } = useServerData(tileCountsQuery(filter));

  return (
    <Strip>
      {TILES.map(({ tile, tone }) => {
        const isChosen = tile === filter.tile;
        const label = t(`dashboard.tiles.${tile}`);
        const total = counts?.[tile];
        // A zero that could not be refreshed would be a false all-clear.
        const isKnown = total !== undefined && (total > 0 || failure === undefined);
        const count = isKnown ? format.number(total) : '—';
        return (
          <Touchable
            key={tile}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={`${label}: ${count}`}
            style={{ flexGrow: 1, minWidth }}
            onPress={() => onChange(isChosen ? undefined : tile)}
          >
            <Face $tone={tone} $isChosen={isChosen}>
              <Inline $gap="xxs">
                {isChosen && <Icon name="checkmark" ink={tone} size={16} />}
                <Text variant="strong" ink={total ? tone : 'secondary'}>
                  {count}
                </Text>
              </Inline>
              <Text
                variant="caption"
                ink={isChosen ? tone : 'secondary'}
                style={{ textAlign: 'center' }}
              >
                {t(`dashboard.tileNames.${tile}`)}
              </Text>
            </Face>
          </Touchable>
        );
      })}
    </Strip>
  );
}

const Strip = styled(Wrap)`
  gap: 0;
  align-items: stretch;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Face = styled.View<{ $tone: Tone; $isChosen: boolean }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  min-width: ${({ theme }) => theme.size.target}px;
  min-height: ${({ theme }) => theme.size.target}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme, $tone, $isChosen }) => ($isChosen ? theme.tones[$tone].tint : 'transparent')};
`;

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Badge } from '#components/ui/Badge.tsx';
import { Stack, Wrap } from '#components/ui/layout.ts';
import { RowSpacing } from '#components/ui/ListScreen.tsx';
import { ScreenFrame, useContentPadding } from '#components/ui/ScreenFrame.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { ROW_STATUSES, type RosterRow } from '#store/rosterRows.ts';
import { useRosterImport } from '../useRosterImport';
import { useRowDetails } from '../useRowDetails';
import { RowCard, STATUS_TONES } from './RowCard';

interface Props {
  rows: RosterRow[];
  header: ReactNode;
  footer: ReactNode;
}

/** Every row of the file, problems first, under a count of each kind. */
export function RowList({ rows, header, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { space } = useTheme();
  const { toggle } = useRosterImport();
  const detailsOf = useRowDetails();
  const groups = ROW_STATUSES.map((status) => ({
    status,
    members: rows.filter((row) => row.status === status),
  })).filter(({ members }) => members.length > 0);

  const top = (
    <Stack $gap="md">
      {header}
      <Wrap $gap="xs">
        {groups.map(({ status, members }) => (
          <Badge
            key={status}
            tone={STATUS_TONES[status]}
            label={`${t(`roster.statuses.${status}`)}: ${format.number(members.length)}`}
          />
        ))}
      </Wrap>
    </Stack>
  );
  return (
    <ScreenFrame footer={footer}>
      <FlatList
        focusable
        data={groups.flatMap(({ members }) => members)}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item: row }) => (
          <RowCard
            row={row}
            details={row.request ? detailsOf(row.request) : []}
            onToggle={() => toggle(row.number)}
          />
        )}
        ListHeaderComponent={top}
        ListHeaderComponentStyle={{ paddingBottom: space.md }}
        ItemSeparatorComponent={RowSpacing}
        contentContainerStyle={useContentPadding()}
      />
    </ScreenFrame>
  );
}

import type { Draft } from '@mendalong/shared/contracts/drafts';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { FailureNotice } from '#components/ui/FailureNotice.tsx';
import { GroupLabel } from '#components/ui/GroupLabel.tsx';
import { Fill, Spread, Stack, Wrap } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { useAction } from '#store/useAction.ts';
import type { Edit } from '../edits';
import { useDraftWriter } from '../useDraftWriter';
import { MoveButtons } from './MoveButtons';

export interface EditorRow extends Omit<ComponentProps<typeof Row>, 'trailing'> {
  id: string;
  /** Its problems. */
  below: ReactNode;
}

interface Props {
  draft: Draft;
  label: string;
  rows: EditorRow[];
  /** Says what such items are for. */
  whenEmpty: string;
  swap: (earlierId: string, laterId: string) => Edit;
  /** The buttons that add an item. */
  children: ReactNode;
}

/** One of a draft's lists. Reordering uses buttons, because nothing in the app needs a gesture. */
export function EditorList({ draft, label, rows, whenEmpty, swap, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const writer = useDraftWriter(draft);
  const [isReordering, setReordering] = useState(false);
  const reorderLabel = t(isReordering ? 'pathways.finishReordering' : 'pathways.reorder');
  const swapWithNext = useAction(async (position: number) => {
    const [earlier, later] = rows.slice(position);
    if (earlier && later) await writer.save(swap(earlier.id, later.id));
  });

  return (
    <Stack $gap="xs">
      <Spread $gap="xxs">
        <GroupLabel>{label}</GroupLabel>
        {(rows.length > 1 || isReordering) && (
          <Button
            small
            variant="plain"
            label={reorderLabel}
            spokenLabel={`${reorderLabel}: ${label}`}
            isBusy={swapWithNext.isBusy}
            onPress={() => setReordering(!isReordering)}
          />
        )}
      </Spread>
      <FailureNotice failure={swapWithNext.failure} />
      <RowGroup>
        {rows.length === 0 && (
          <Text variant="small" ink="secondary">
            {whenEmpty}
          </Text>
        )}
        {rows.map(({ id, below, ...row }, position) => (
          <Stack key={id} $gap="xxs">
            {isReordering ? (
              <Wrap $gap="xxs">
                <Fill style={isCramped && { flexBasis: '100%' }}>
                  <Row title={row.title} caption={row.caption} />
                </Fill>
                <MoveButtons
                  name={row.title}
                  position={position}
                  count={rows.length}
                  onSwapWithNext={swapWithNext.run}
                />
              </Wrap>
            ) : (
              <Row {...row} />
            )}
            {below}
          </Stack>
        ))}
      </RowGroup>
      {children}
    </Stack>
  );
}

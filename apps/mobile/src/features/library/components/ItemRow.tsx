import type { LibraryItem } from '@mendalong/shared/contracts/library';
import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Chevron } from '#components/ui/Icon.tsx';
import { Inline, Stack } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { Cover } from './Cover';
import { ItemFacts } from './ItemFacts';

interface Props {
  item: LibraryItem;
  onOpen: (item: LibraryItem) => void;
}

/** An article or a video, for a card that holds rows. */
export function ItemRow({ item, onOpen }: Props): ReactElement {
  const { space } = useTheme();
  const isCramped = useIsCramped();
  return (
    <Touchable hitSlop={space.xs} onPress={() => onOpen(item)}>
      <Line>
        {!isCramped && <Thumbnail item={item} playSize={32} />}
        <Words $gap="xxs">
          <Text variant={item.isUnderstood && item.isRead ? 'body' : 'strong'}>{item.title}</Text>
          <ItemFacts item={item} />
        </Words>
        {isCramped && <Chevron />}
      </Line>
    </Touchable>
  );
}

const Line = styled(Inline)`
  padding: ${({ theme }) => theme.space.xxs}px 0;
`;

const Thumbnail = styled(Cover)`
  width: 26%;
  max-width: 96px;
  aspect-ratio: ${5 / 4};
  border-radius: ${({ theme }) => theme.radius.control}px;
`;

const Words = styled(Stack)`
  flex: 1;
`;

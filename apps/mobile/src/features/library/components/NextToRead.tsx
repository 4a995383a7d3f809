import type { LibraryItem } from '@mendalong/shared/contracts/library';
import { hasComeBack } from '@mendalong/shared/rules/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { CONTENT_ICONS } from '#components/contentIcons.ts';
import { Button } from '#components/ui/Button.tsx';
import { Stack } from '#components/ui/layout.ts';
import { LeadCard } from '#components/ui/LeadCard.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { Cover } from './Cover';
import { ItemFacts } from './ItemFacts';

interface Props {
  item: LibraryItem;
  onOpen: (item: LibraryItem) => void;
}

export function NextToRead({ item, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const isAnswered = hasComeBack(item) && !item.isUpdated;
  const action = t(`library.open.${isAnswered ? 'answer' : item.kind}`);
  return (
    <Frame>
      <Touchable onPress={() => onOpen(item)}>
        <WideCover item={item} playSize={56} />
        <Inside $gap="xxs">
          <Text variant="label" ink="accent">
            {item.stage.name}
          </Text>
          <Text variant="heading">{item.title}</Text>
          <ItemFacts item={item} />
        </Inside>
      </Touchable>
      <Inside>
        <Button icon={CONTENT_ICONS[item.kind]} label={action} onPress={() => onOpen(item)} />
      </Inside>
    </Frame>
  );
}

const Frame = styled(LeadCard)`
  gap: 0;
  padding: 0 0 ${({ theme }) => theme.space.md}px;
  overflow: hidden;
`;

const WideCover = styled(Cover)`
  width: 100%;
  aspect-ratio: ${7 / 3};
`;

const Inside = styled(Stack)`
  padding: ${({ theme }) => theme.space.sm}px ${({ theme }) => theme.space.md}px 0;
`;

import type { LibraryItem } from '@mendalong/shared/contracts/library';
import { hasComeBack, isUnanswered } from '@mendalong/shared/rules/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { CONTENT_ICONS } from '#components/contentIcons.ts';
import { Badge } from '#components/ui/Badge.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Chevron, type IconName } from '#components/ui/Icon.tsx';
import { Wrap } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import type { Tone } from '#theme/theme.ts';
import { useDownload } from '../useDownload';

type Standing = 'new' | 'updated' | 'read' | 'seen' | 'understood' | 'asked' | 'answered';

const LOOKS: Record<Standing, { icon: IconName; tone: Tone }> = {
  new: { icon: 'sparkles-outline', tone: 'info' },
  updated: { icon: 'refresh', tone: 'info' },
  read: { icon: 'checkmark', tone: 'neutral' },
  seen: { icon: 'checkmark', tone: 'neutral' },
  understood: { icon: 'checkmark-done', tone: 'success' },
  asked: { icon: 'help-circle-outline', tone: 'warning' },
  answered: { icon: 'chatbubble-outline', tone: 'info' },
};

function standingOf(item: LibraryItem): Standing {
  if (hasComeBack(item)) return item.isUpdated ? 'updated' : 'answered';
  if (item.questions.some(isUnanswered)) return 'asked';
  if (item.isUnderstood) return 'understood';
  if (!item.isRead) return 'new';
  return item.kind === 'video' ? 'seen' : 'read';
}

export function LibraryRow({ item }: { item: LibraryItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDownloaded = useDownload(item.video)?.status === 'saved';
  const standing = standingOf(item);

  return (
    <Touchable
      onPress={() => navigation.navigate('LibraryItem', { itemId: item.id, kind: item.kind })}
    >
      <Card>
        <Row icon={CONTENT_ICONS[item.kind]} title={item.title} trailing={<Chevron />}>
          <Marks $gap="xs">
            <Text variant="small" ink="secondary">
              {t(isDownloaded ? 'video.downloaded' : `library.kind.${item.kind}`)}
            </Text>
            <Badge {...LOOKS[standing]} label={t(`library.mark.${standing}`)} />
          </Marks>
        </Row>
      </Card>
    </Touchable>
  );
}

const Marks = styled(Wrap)`
  margin-top: ${({ theme }) => theme.space.xxs}px;
`;

import type { LibraryItem } from '@mendalong/shared/contracts/library';
import type { MediaFile } from '@mendalong/shared/contracts/uploads';
import { hasComeBack, isUnanswered } from '@mendalong/shared/rules/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Badge } from '#components/ui/Badge.tsx';
import { LeadingIcon, type IconName } from '#components/ui/Icon.tsx';
import { Inline, Wrap } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { useDownload } from '../useDownload';
import { useLength } from '../useLength';

/** How long an item takes, how far its reader has got with it, and whether it plays offline. */
export function ItemFacts({ item }: { item: LibraryItem }): ReactElement {
  const { t } = useTranslation();
  const length = useLength(item);
  const kind = item.kind === 'video' ? t('library.kind.video') : null;
  return (
    <View>
      <Facts>
        <Text variant="small" ink="secondary">
          {[kind, length].filter(Boolean).join(' · ')}
        </Text>
        <Standing item={item} />
      </Facts>
      {item.video && <Availability video={item.video} />}
    </View>
  );
}

function Availability({ video }: { video: MediaFile }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const download = useDownload(video);
  switch (download?.status) {
    case 'saved':
      return <QuietFact icon="phone-portrait-outline" label={t('video.playsOffline')} />;
    case 'running': {
      const percent = format.percent(Math.floor((100 * download.receivedBytes) / video.bytes));
      return <QuietFact icon="download-outline" label={`${t('video.downloading')} ${percent}`} />;
    }
    case 'failed':
      return <QuietFact icon="alert-circle-outline" label={t('video.notDownloaded')} />;
    default:
      return <QuietFact icon="cloud-outline" label={t('video.playsOnline')} />;
  }
}

/** Only what still asks for attention gets a badge. */
function Standing({ item }: { item: LibraryItem }): ReactElement {
  const { t } = useTranslation();
  if (hasComeBack(item)) {
    return item.isUpdated ? (
      <Badge tone="info" icon="refresh" label={t('library.mark.updated')} />
    ) : (
      <Badge tone="info" icon="chatbubble-outline" label={t('library.mark.answered')} />
    );
  }
  if (item.questions.some(isUnanswered)) {
    return <Badge tone="warning" icon="help-circle-outline" label={t('library.mark.asked')} />;
  }
  if (item.isUnderstood) {
    return <QuietFact icon="checkmark-done" label={t('library.mark.understood')} />;
  }
  if (!item.isRead) {
    return <Badge tone="info" icon="sparkles-outline" label={t('library.mark.new')} />;
  }
  const opened = item.kind === 'video' ? 'seen' : 'read';
  return <QuietFact icon="checkmark" label={t(`library.mark.${opened}`)} />;
}

function QuietFact({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Inline $gap="xxs" style={{ maxWidth: '100%' }}>
      <LeadingIcon name={icon} ink="caption" size={16} />
      <Text variant="small" ink="caption">
        {label}
      </Text>
    </Inline>
  );
}

const Facts = styled(Wrap)`
  margin-bottom: ${({ theme }) => theme.space.xxs / 2}px;
  row-gap: ${({ theme }) => theme.space.xxs / 2}px;
  column-gap: ${({ theme }) => theme.space.sm}px;
`;

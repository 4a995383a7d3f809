import type { TimelineItem } from '@mendalong/shared/contracts/timeline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Chevron, LeadingIcon } from '#components/ui/Icon.tsx';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { useIsCramped } from '#components/ui/useIsCramped.ts';
import { useFormat } from '#localization/useFormat.ts';
import { useOpenItem } from './useOpenItem';
import { useTimelineLine } from './useTimelineLine';

interface Props {
  enrolmentId: string;
  item: TimelineItem;
}

export function TimelineRow({ enrolmentId, item }: Props): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const format = useFormat();
  const { icon, tone, title, facts, words } = useTimelineLine(item);
  const open = useOpenItem(enrolmentId, item);
  const caption = [item.at && format.time(item.at), ...facts].filter(Boolean).join(' · ');

  const line = (
    <Line accessible={!open}>
      <LeadingIcon name={icon} ink={tone} size={20} />
      <Fill>
        <Text variant="label">{title}</Text>
        {caption !== '' && (
          <Text variant="small" ink="secondary">
            {caption}
          </Text>
        )}
        {Boolean(words) && <Text variant="small">{t('timeline.quoted', { words })}</Text>}
      </Fill>
      {open && !isCramped && <Chevron />}
    </Line>
  );
  return open ? <Touchable onPress={open}>{line}</Touchable> : line;
}

const Line = styled(Inline)`
  min-height: ${({ theme }) => theme.size.target}px;
`;
